import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, PagedList } from '../../../components';
import { createStyles, GUTTER, spacing } from '../../../theme';
import { useRefreshResults } from '../../history/hooks/useRefreshResults';
import { useCurrentPlayer } from '../../players/hooks/useCurrentPlayer';
import { useRelations } from '../../players/hooks/useRelations';
import { useGapText } from '../hooks/useGapText';
import { LeaderboardRow } from './LeaderboardRow';
import { Podium, PODIUM_SIZE } from './Podium';

const PINNED_ROW_HEIGHT = 72;
const VIEWABILITY_CONFIG = { itemVisiblePercentThreshold: 40, minimumViewTime: 0 };
const getItemType = (item) => (item.isPodium ? 'podium' : 'row');

/** Returns the list items: each holds its `entries`, three for the podium and one for a row. */
function createItems(entries, isFromTop) {
  const podiumEntries = isFromTop ? entries.slice(0, PODIUM_SIZE) : [];
  const rows = entries
    .slice(podiumEntries.length)
    .map((entry) => ({ id: entry.id, entries: [entry] }));
  return podiumEntries.length === 0
    ? rows
    : [{ id: 'podium', isPodium: true, entries: podiumEntries }, ...rows];
}

/** Tracks the item at `index`, which is -1 while it is not loaded. `scrollToItem` waits for it. */
function useTrackedItem(index) {
  const listRef = useRef(null);
  const [visibleIndexes, setVisibleIndexes] = useState([]);
  const [isScrollRequested, setIsScrollRequested] = useState(false);
  const onViewableItemsChanged = useCallback(
    ({ viewableItems }) => setVisibleIndexes(viewableItems.map((item) => item.index)),
    [],
  );

  useEffect(() => {
    if (isScrollRequested && index >= 0) {
      setIsScrollRequested(false);
      listRef.current.scrollToIndex({ index, viewPosition: 0.5, animated: true });
    }
  }, [isScrollRequested, index]);

  return {
    listProps: { ref: listRef, onViewableItemsChanged, viewabilityConfig: VIEWABILITY_CONFIG },
    isVisible: visibleIndexes.includes(index),
    hasVisibleItems: visibleIndexes.length > 0,
    scrollToItem: () => setIsScrollRequested(true),
  };
}

/**
 * A podium over paged rows, with the signed-in player's row pinned while it is off screen.
 * With `hasTallHeader`, the pinned row waits for the list, so that it never covers the header's tabs.
 */
export function Leaderboard({ leaderboard, header, empty, footer, hasTallHeader = false }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const player = useCurrentPlayer();
  const { hiddenUserIds } = useRelations();
  const refreshResults = useRefreshResults();
  const { query, entries, isFromTop, standing, setIsAroundPlayer } = leaderboard;
  const gapText = useGapText(standing);

  const items = createItems(
    entries.filter(({ id }) => !hiddenUserIds.includes(id)),
    isFromTop,
  );
  const ownIndex = items.findIndex((item) => item.entries.some(({ id }) => id === player.id));
  const ownItem = useTrackedItem(ownIndex);
  const isRowPinned = !ownItem.isVisible && (ownItem.hasVisibleItems || !hasTallHeader);
  const openProfile = ({ id }) => navigation.push('Player', { userId: id });

  function jumpToOwnRow() {
    if (ownIndex < 0) {
      setIsAroundPlayer(true);
    }
    ownItem.scrollToItem();
  }

  function renderItem({ item, index }) {
    if (item.isPodium) {
      const caption = index === ownIndex ? gapText : null;
      return <Podium entries={item.entries} caption={caption} onSelect={openProfile} />;
    }
    const [entry] = item.entries;
    return <LeaderboardRow entry={entry} gapText={gapText} onPress={() => openProfile(entry)} />;
  }

  return (
    <View style={styles.container}>
      <PagedList
        {...ownItem.listProps}
        query={query}
        items={items}
        renderItem={renderItem}
        getItemType={getItemType}
        gap={10}
        skeleton={isFromTop ? 'podium' : 'rows'}
        onRefresh={refreshResults}
        contentContainerStyle={standing && styles.contentAbovePinnedRow}
        header={
          <>
            {header}
            {!isFromTop && (
              <Button
                variant="secondary"
                size="small"
                icon="arrow-collapse-up"
                label={t('ranking.board.showTop')}
                onPress={() => setIsAroundPlayer(false)}
              />
            )}
          </>
        }
        empty={empty}
        footer={footer}
      />
      {standing && items.length > 0 && isRowPinned && (
        <View style={styles.pinnedRow}>
          <LeaderboardRow
            entry={{ ...player, rank: standing.rank }}
            gapText={gapText}
            actionLabel={t('ranking.board.jump')}
            onPress={jumpToOwnRow}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  container: { flex: 1 },
  contentAbovePinnedRow: { paddingBottom: PINNED_ROW_HEIGHT + spacing.lg },
  pinnedRow: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    left: 0,
    paddingVertical: 6,
    paddingHorizontal: GUTTER,
    backgroundColor: colors.background,
  },
}));
