import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AvatarPair, Card, Column, IconCircle, Row, Text } from '../../../components';
import { useFormat } from '../../../i18n/useFormat';
import { spacing } from '../../../theme';
import { getAvatarProps, PlayerAvatar } from '../../players/components/PlayerAvatar';
import { useCurrentPlayer } from '../../players/hooks/useCurrentPlayer';
import { usePlayerName } from '../../players/hooks/usePlayerName';
import { useRecordText } from '../hooks/useRecordText';
import { SplitBar } from './SplitBar';

const AVATAR_SIZE = 56;

function Side({ name, children }) {
  return (
    <Column align="center" gap={6} style={styles.side}>
      {children}
      <Text variant="label" numberOfLines={1}>
        {name}
      </Text>
    </Column>
  );
}

/** The signed-in player's `record` against `player`, or with them when `relation` is 'together'. */
export function HeadToHeadCard({ player, relation, record }) {
  const { t } = useTranslation();
  const { formatDelta } = useFormat();
  const currentPlayer = useCurrentPlayer();
  const name = usePlayerName()(player, 'first');
  const recordText = useRecordText()(record);
  const pointsText = t('history.headToHead.points', { delta: formatDelta(record.delta) });
  const isTogether = relation === 'together';

  return (
    <Card accessible role="group" aria-label={`${recordText}, ${pointsText}`} style={styles.card}>
      <Row>
        {isTogether ? (
          <Side name={t('history.headToHead.yourPair')}>
            <Row style={styles.pair}>
              <AvatarPair avatars={[currentPlayer, player].map(getAvatarProps)} size={40} />
            </Row>
          </Side>
        ) : (
          <Side name={t('common.you')}>
            <PlayerAvatar player={currentPlayer} size={AVATAR_SIZE} />
          </Side>
        )}
        <Text variant="display" align="center">
          {record.winCount} – {record.lossCount}
        </Text>
        {isTogether ? (
          <Side name={t('history.headToHead.otherPairs')}>
            <IconCircle icon="account-multiple" tone="neutral" size={AVATAR_SIZE} />
          </Side>
        ) : (
          <Side name={name}>
            <PlayerAvatar player={player} size={AVATAR_SIZE} />
          </Side>
        )}
      </Row>
      <SplitBar firstValue={record.winCount} secondValue={record.lossCount} />
      <Text variant="bodySmall" color="textSecondary" align="center">
        {t('history.matches', { count: record.matchCount })} · {pointsText}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  side: { flex: 1, minWidth: 74 },
  pair: { height: AVATAR_SIZE },
});
