import { getSlotTeam } from '@rebond/functions/domain/matches/lineup';
import { isActivePlayer } from '@rebond/functions/domain/profile';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../../../api/AccountProvider';
import {
  Button,
  Column,
  EmptyState,
  ListRow,
  Notice,
  QueryState,
  SearchField,
  SectionLabel,
  Sheet,
  Skeleton,
} from '../../../../components';
import { PlayerRow } from '../../../players/components/PlayerRow';
import { usePlayers } from '../../../players/hooks/usePlayers';
import { usePlayerSearch } from '../../../players/hooks/usePlayerSearch';
import { useSuggestedPlayerIds } from '../../hooks/useSuggestedPlayerIds';

const SECTION_PAGE_SIZE = 15;

function PlayerOptions({ players, onSelect }) {
  return players.map((player) => (
    <PlayerRow
      key={player.id}
      player={player}
      hasChevron={false}
      onPress={() => onSelect({ userId: player.id })}
    />
  ));
}

function PlayerSection({ title, userIds, onSelect }) {
  const { t } = useTranslation();
  const [visibleCount, setVisibleCount] = useState(SECTION_PAGE_SIZE);
  const players = usePlayers(userIds.slice(0, visibleCount)).filter(
    (player) => !player.isDeleted && isActivePlayer(player),
  );
  if (players.length === 0) {
    return null;
  }
  return (
    <Column gap={0}>
      <SectionLabel title={title} />
      <PlayerOptions players={players} onSelect={onSelect} />
      {userIds.length > visibleCount && (
        <Button
          variant="ghost"
          label={t('matches.picker.showMore')}
          onPress={() => setVisibleCount(visibleCount + SECTION_PAGE_SIZE)}
        />
      )}
    </Column>
  );
}

function Suggestions({ lineup: { slots, openSlotIndexes }, slotIndex, canOpenSlots, onSelect }) {
  const { t } = useTranslation();
  const { userId } = useAccount();
  const { recentIds, followedIds } = useSuggestedPlayerIds(slots);
  const isOpen = openSlotIndexes.includes(slotIndex);
  const movableIds = slots.filter((id, index) => id && id !== userId && index !== slotIndex);

  return (
    <>
      <Column gap={0}>
        {canOpenSlots && !isOpen && (
          <ListRow
            icon="account-search"
            title={t('matches.picker.open')}
            subtitle={t('matches.picker.openHint')}
            hasChevron={false}
            onPress={() => onSelect({ isOpen: true })}
          />
        )}
        {(isOpen || slots[slotIndex] !== '') && (
          <ListRow
            icon="close"
            title={t('matches.picker.clear')}
            hasChevron={false}
            onPress={() => onSelect({})}
          />
        )}
      </Column>
      <PlayerSection title={t('matches.picker.recent')} userIds={recentIds} onSelect={onSelect} />
      <PlayerSection
        title={t('matches.picker.followed')}
        userIds={followedIds}
        onSelect={onSelect}
      />
      {recentIds.length + followedIds.length === 0 && (
        <Notice icon="magnify" message={t('matches.picker.noSuggestion')} />
      )}
      <PlayerSection title={t('matches.picker.move')} userIds={movableIds} onSelect={onSelect} />
    </>
  );
}

function SearchResults({ queryText, onSelect }) {
  const { t } = useTranslation();
  const { query, players } = usePlayerSearch(queryText);
  return (
    <QueryState query={query} skeleton={<Skeleton variant="rows" count={4} />}>
      {() =>
        players.length === 0 ? (
          <EmptyState
            icon="account-search"
            title={t('matches.picker.noResultTitle')}
            message={t('matches.picker.noResultMessage')}
          />
        ) : (
          <Column gap={0}>
            <PlayerOptions players={players} onSelect={onSelect} />
          </Column>
        )
      }
    </QueryState>
  );
}

function PickerContent({ onSelect, ...suggestionProps }) {
  const { t } = useTranslation();
  const [queryText, setQueryText] = useState('');
  return (
    <>
      <SearchField
        placeholder={t('matches.picker.search')}
        value={queryText}
        onChangeText={setQueryText}
      />
      {queryText.trim() ? (
        <SearchResults queryText={queryText} onSelect={onSelect} />
      ) : (
        <Suggestions {...suggestionProps} onSelect={onSelect} />
      )}
    </>
  );
}

/** Open while `slotIndex` is not null. `onSelect` receives `{ userId }`, `{ isOpen }` or `{}`. */
export function SlotPickerSheet({ onClose, ...contentProps }) {
  const { t } = useTranslation();
  const { userId } = useAccount();
  const { lineup, slotIndex } = contentProps;
  const isPartnerSlot = getSlotTeam(slotIndex) === getSlotTeam(lineup.slots.indexOf(userId));

  return (
    <Sheet
      isTall
      isVisible={slotIndex !== null}
      title={t(isPartnerSlot ? 'matches.picker.partnerTitle' : 'matches.picker.opponentTitle')}
      onClose={onClose}
    >
      <PickerContent key={slotIndex} {...contentProps} />
    </Sheet>
  );
}
