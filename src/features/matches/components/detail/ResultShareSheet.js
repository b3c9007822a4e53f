import { useTranslation } from 'react-i18next';
import { useAccount } from '../../../../api/AccountProvider';
import { Badge, Column, Row, ShareCardSheet, Text } from '../../../../components';
import { useFormat } from '../../../../i18n/useFormat';
import { Scoreboard } from '../Scoreboard';

export function ResultShareSheet({ match, isVisible, onClose }) {
  const { t } = useTranslation();
  const { userId } = useAccount();
  const { formatDate, formatDelta } = useFormat();
  const change = match.pointsResult?.changes.find((candidate) => candidate.userId === userId);

  return (
    <ShareCardSheet isVisible={isVisible} title={t('matches.share.title')} onClose={onClose}>
      <Column gap={0}>
        <Row justify="space-between">
          <Text variant="heading">{match.venueText}</Text>
          {change?.delta > 0 && (
            <Badge
              tone="solid"
              label={t('matches.points.value', { points: formatDelta(change.delta) })}
            />
          )}
        </Row>
        <Text variant="bodySmall" color="textSecondary">
          {formatDate(match.scheduledAt, 'longDateYear')}
        </Text>
      </Column>
      <Scoreboard {...match} size="large" />
    </ShareCardSheet>
  );
}
