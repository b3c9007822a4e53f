import { useNavigation } from '@react-navigation/native';
import { getMatchWinner } from '@rebond/functions/domain/score';
import { useTranslation } from 'react-i18next';
import {
  Badge,
  Button,
  EmptyState,
  Notice,
  PagedList,
  QueryState,
  SectionLabel,
  Skeleton,
} from '../../../components';
import { useFormat } from '../../../i18n/useFormat';
import { useCurrentTime } from '../../../utils/useCurrentTime';
import { useCurrentPlayer } from '../../players/hooks/useCurrentPlayer';
import { useActiveMatches } from '../hooks/useActiveMatches';
import { useOpenMatches } from '../hooks/useOpenMatches';
import { useScoreQueue } from '../hooks/useScoreQueue';
import { getLatestEntry } from '../scoreQueue';
import { MatchCard } from './MatchCard';
import { RefusedScoreCard } from './RefusedScoreCard';

/** Shows a score that is still on this phone in place of the match's own. */
function UpcomingMatchCard({ match }) {
  const { t } = useTranslation();
  const entry = getLatestEntry(useScoreQueue().queue, match.id);
  if (!entry || entry.failureReason) {
    return <MatchCard match={match} />;
  }
  return (
    <MatchCard
      match={{ ...match, sets: entry.sets, winner: getMatchWinner(entry.sets) }}
      trailing={<Badge icon="cloud-upload-outline" label={t('matches.queue.badge')} />}
      trailingLabel={t('matches.queue.badge')}
    />
  );
}

function OpenMatchesStatus({ query }) {
  const { t } = useTranslation();
  if (query.data) {
    return <Notice icon="account-search" message={t('matches.upcoming.noOpenMatch')} />;
  }
  return <QueryState query={query} skeleton={<Skeleton variant="cards" count={1} />} />;
}

const createRow = (type, id, element) => ({ type, id: `${type}/${id}`, element });

const createMatchRows = (matches) =>
  matches.map((match) => createRow('match', match.id, <UpcomingMatchCard match={match} />));

/** What needs the player's answer, then their other matches by date, then open matches. */
export function UpcomingMatches() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatLevel } = useFormat();
  const { level } = useCurrentPlayer();
  const currentTime = useCurrentTime();
  const { refusedEntries } = useScoreQueue();
  const { query, matchesToAnswer, otherMatches, hasOlderMatches, loadOlderMatches } =
    useActiveMatches();
  const openMatches = useOpenMatches();

  function createSection(name, rows, trailing) {
    const label = <SectionLabel title={t(`matches.upcoming.${name}`)} trailing={trailing} />;
    return rows.length === 0 ? [] : [createRow('label', name, label), ...rows];
  }

  const isToPlay = ({ scheduledAt, sets }) => scheduledAt > currentTime && sets.length === 0;
  const refusedRows = refusedEntries.map((entry) =>
    createRow('refusal', entry.operationId, <RefusedScoreCard entry={entry} />),
  );
  const ownRows = [
    ...createSection('toAnswer', [...refusedRows, ...createMatchRows(matchesToAnswer)]),
    ...createSection('toPlay', createMatchRows(otherMatches.filter(isToPlay))),
    ...createSection(
      'toFinish',
      createMatchRows(otherMatches.filter((match) => !isToPlay(match)).reverse()),
    ),
  ];
  const emptyState = (
    <EmptyState
      icon="tennis"
      title={t('matches.upcoming.emptyTitle')}
      message={t('matches.upcoming.emptyMessage')}
      actionLabel={t('matches.create')}
      onAction={() => navigation.push('MatchEditor')}
    />
  );
  const olderButton = (
    <Button
      variant="secondary"
      label={t('matches.upcoming.showOlder')}
      onPress={loadOlderMatches}
    />
  );
  // The list of open matches is not live, so it can still hold a match that the player just joined.
  const joinableMatches = openMatches.matches.filter(
    ({ id }) => !query.data?.some((match) => match.id === id),
  );
  const openRows =
    joinableMatches.length > 0
      ? createMatchRows(joinableMatches)
      : [createRow('status', 'open', <OpenMatchesStatus query={openMatches.query} />)];
  const rows = [
    ...(ownRows.length > 0 ? ownRows : [createRow('empty', 'own', emptyState)]),
    ...(hasOlderMatches ? [createRow('button', 'older', olderButton)] : []),
    ...createSection('open', openRows, t('matches.upcoming.level', { level: formatLevel(level) })),
  ];

  return (
    <QueryState query={query} skeleton="cards">
      {() => (
        <PagedList
          query={openMatches.query}
          items={rows}
          getItemType={(row) => row.type}
          renderItem={({ item }) => item.element}
        />
      )}
    </QueryState>
  );
}
