import { useTranslation } from 'react-i18next';
import { Badge, Row } from '../../../components';
import { useFormat } from '../../../i18n/useFormat';

export function PlayerBadges({ player, isOnMedia, style }) {
  const { t } = useTranslation();
  const { formatLevel } = useFormat();
  return (
    <Row wrap gap={6} style={style}>
      <Badge
        label={t('profile.level', { level: formatLevel(player.level) })}
        tone={isOnMedia ? 'solid' : 'accent'}
      />
      <Badge label={t(`profile.sides.${player.side}`)} />
    </Row>
  );
}
