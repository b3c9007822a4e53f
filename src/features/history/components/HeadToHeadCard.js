import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AvatarPair, Card, Column, Row, Text } from '../../../components';
import { useFormat } from '../../../i18n/useFormat';
import { spacing } from '../../../theme';
import { getAvatarProps, PlayerAvatar } from '../../players/components/PlayerAvatar';
import { useCurrentPlayer } from '../../players/hooks/useCurrentPlayer';
import { usePlayerName } from '../../players/hooks/usePlayerName';
import { useRecordText } from '../hooks/useRecordText';
import { SplitBar } from './SplitBar';

const AVATAR_SIZE = 56;
const PAIR_AVATAR_SIZE = 36;
const UNNAMED_PAIR = [{ isPlaceholder: true }, { isPlaceholder: true }];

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
      <Column gap={6}>
        <Row>
          {isTogether ? (
            <AvatarPair
              avatars={[currentPlayer, player].map(getAvatarProps)}
              size={PAIR_AVATAR_SIZE}
            />
          ) : (
            <PlayerAvatar player={currentPlayer} size={AVATAR_SIZE} />
          )}
          <Text
            variant="display"
            align="center"
            numberOfLines={1}
            adjustsFontSizeToFit
            style={styles.fill}
          >
            {record.winCount}–{record.lossCount}
          </Text>
          {isTogether ? (
            <AvatarPair avatars={UNNAMED_PAIR} size={PAIR_AVATAR_SIZE} />
          ) : (
            <PlayerAvatar player={player} size={AVATAR_SIZE} />
          )}
        </Row>
        <Row>
          <Text variant="label" numberOfLines={1} style={styles.fill}>
            {t(isTogether ? 'history.headToHead.yourPair' : 'common.you')}
          </Text>
          <Text variant="label" align="right" numberOfLines={1} style={styles.fill}>
            {isTogether ? t('history.headToHead.otherPairs') : name}
          </Text>
        </Row>
      </Column>
      <SplitBar firstValue={record.winCount} secondValue={record.lossCount} />
      <Text variant="bodySmall" color="textSecondary" align="center">
        {t('history.matches', { count: record.matchCount })} · {pointsText}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.md }, fill: { flex: 1 } });
