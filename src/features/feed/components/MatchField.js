import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../../api/AccountProvider';
import { Button, EmptyState, QueryState, Sheet } from '../../../components';
import { useMatchRecords } from '../../history/hooks/useMatchRecords';
import { LinkedMatch, ScoreCard } from './LinkedMatch';

/** `value` is the id of one of the player's validated matches, or null. */
export function MatchField({ value, onChange }) {
  const { t } = useTranslation();
  const [isPickerVisible, setIsPickerVisible] = useState(false);

  function selectMatch(matchId) {
    onChange(matchId);
    setIsPickerVisible(false);
  }

  return (
    <>
      {Boolean(value) && <LinkedMatch matchId={value} />}
      <Button
        variant={value ? 'ghost' : 'secondary'}
        icon={value ? 'close' : 'scoreboard-outline'}
        label={t(value ? 'feed.match.unlink' : 'feed.match.link')}
        onPress={() => (value ? onChange(null) : setIsPickerVisible(true))}
      />
      <Sheet
        isTall
        isVisible={isPickerVisible}
        onClose={() => setIsPickerVisible(false)}
        title={t('feed.match.link')}
        subtitle={t('feed.match.pickerSubtitle')}
      >
        <MatchOptions onSelect={selectMatch} />
      </Sheet>
    </>
  );
}

function MatchOptions({ onSelect }) {
  const { t } = useTranslation();
  const { userId } = useAccount();
  const { query, items: records } = useMatchRecords(userId);

  return (
    <QueryState query={query} skeleton="cards">
      {() => (
        <>
          {records.length === 0 && (
            <EmptyState icon="scoreboard-outline" message={t('feed.match.empty')} />
          )}
          {records.map((record) => (
            <ScoreCard
              key={record.matchId}
              scheduledAt={record.playedAt}
              venueText={record.venueText}
              teamA={[userId, record.partnerId]}
              teamB={record.opponentIds}
              sets={record.sets}
              winner={record.isWin ? 'A' : 'B'}
              onPress={() => onSelect(record.matchId)}
            />
          ))}
          {query.hasNextPage && (
            <Button
              variant="ghost"
              label={t('feed.match.showMore')}
              onPress={query.fetchNextPage}
            />
          )}
        </>
      )}
    </QueryState>
  );
}
