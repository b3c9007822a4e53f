import { formatSets } from '@rebond/functions/domain/matches/sets';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../../components';

/** The one message under the grid: an invalid set, where the sets come from, or the winners. */
export function ScoreHint({ match, score, teamNames, isProposed }) {
  const { t } = useTranslation();
  const { sets, winner, invalidSetIndex } = score;

  if (invalidSetIndex !== -1) {
    return (
      <Notice
        tone="error"
        title={t('errors.invalidSetScore')}
        message={t('matches.score.validSets')}
      />
    );
  }
  if (isProposed) {
    const message =
      match.sets.length > 0 && score.isChanged
        ? t('matches.score.proposedOverSaved', { score: formatSets(match.sets, 'A') })
        : t('matches.score.proposedHint');
    return (
      <Notice
        tone="accent"
        icon="broadcast"
        title={t('matches.score.proposed')}
        message={message}
      />
    );
  }
  if (winner) {
    return (
      <Notice
        tone="success"
        icon="trophy"
        title={t('matches.score.winners', {
          name: teamNames[winner],
          score: formatSets(sets, winner),
        })}
        message={t('matches.score.nextStep')}
      />
    );
  }
  return null;
}
