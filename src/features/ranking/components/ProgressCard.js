import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Icon, QueryState, Row, Skeleton, Text, Touchable } from '../../../components';
import { useFormat } from '../../../i18n/useFormat';
import { createStyles, spacing } from '../../../theme';
import { useCurrentPlayer } from '../../players/hooks/useCurrentPlayer';
import { usePlayerName } from '../../players/hooks/usePlayerName';
import { usePlayer } from '../../players/hooks/usePlayers';
import { useProgressQuery } from '../hooks/usePoints';
import { ComparisonSheet } from './ComparisonSheet';
import { PointsHeadline } from './PointsHeadline';
import { ProgressChart } from './ProgressChart';

function CardAction({ icon, trailingIcon, text, label = text, onPress }) {
  const styles = useStyles();
  return (
    <Touchable label={label} onPress={onPress} style={styles.action}>
      <Icon name={icon} size={18} color="textSecondary" />
      <Text variant="label" numberOfLines={1}>
        {text}
      </Text>
      {Boolean(trailingIcon) && <Icon name={trailingIcon} size={16} color="textSecondary" />}
    </Touchable>
  );
}

/** The signed-in player's points, rank and 12-month chart, which can overlay one of `friends`. */
export function ProgressCard({ standing, scope, friends }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const navigation = useNavigation();
  const getPlayerName = usePlayerName();
  const player = useCurrentPlayer();
  const [selectedIndex, setSelectedIndex] = useState(null);
  const [comparedId, setComparedId] = useState(null);
  const [isChoosingFriend, setIsChoosingFriend] = useState(false);
  const comparedPlayer = usePlayer(comparedId);
  const query = useProgressQuery(player);
  const { data: comparedProgress } = useProgressQuery(comparedPlayer);

  const progress = query.data ?? [];
  const lastIndex = progress.length - 1;
  const entry = progress[selectedIndex ?? lastIndex] ?? { points: player.points };
  const comparedEntry = comparedProgress?.find(({ month }) => month === entry.month);
  const comparedName = comparedPlayer && getPlayerName(comparedPlayer, 'first');

  return (
    <Card style={styles.card}>
      <PointsHeadline
        entry={entry}
        isSelected={selectedIndex !== null}
        standing={standing}
        scope={scope}
      />
      <QueryState query={query} skeleton={<Skeleton variant="rows" count={2} />}>
        {() => (
          <ProgressChart
            progress={progress}
            comparedProgress={comparedProgress}
            selectedIndex={selectedIndex}
            onSelect={(index) => setSelectedIndex(index === lastIndex ? null : index)}
          />
        )}
      </QueryState>
      <Row justify="space-between" style={styles.actions}>
        <CardAction
          icon="history"
          text={t('ranking.history.link')}
          label={t('ranking.history.title')}
          onPress={() => navigation.push('PointsHistory')}
        />
        {comparedPlayer && (
          <CardAction
            icon="dots-horizontal"
            trailingIcon="close"
            text={
              comparedEntry
                ? `${comparedName} · ${formatNumber(comparedEntry.points)}`
                : comparedName
            }
            label={t('ranking.compare.stop', { name: comparedName })}
            onPress={() => setComparedId(null)}
          />
        )}
        {!comparedPlayer && friends.length > 0 && (
          <CardAction
            icon="chart-multiple"
            text={t('ranking.compare.action')}
            onPress={() => setIsChoosingFriend(true)}
          />
        )}
      </Row>
      <ComparisonSheet
        isVisible={isChoosingFriend}
        friends={friends}
        onSelect={setComparedId}
        onClose={() => setIsChoosingFriend(false)}
      />
    </Card>
  );
}

const useStyles = createStyles((colors) => ({
  card: { paddingTop: spacing.md, paddingBottom: 0 },
  actions: { marginTop: spacing.sm, borderTopWidth: 1, borderTopColor: colors.border },
  action: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 6 },
}));
