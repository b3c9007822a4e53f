import { areSetsEqual } from '@rebond/functions/domain/matches/sets';
import { isActionAllowed } from '@rebond/functions/domain/matches/stateMachine';
import { getMatchWinner } from '@rebond/functions/domain/score';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../../api/AccountProvider';
import { useErrorMessage } from '../../../api/useErrorMessage';
import { Button, Card, Column, Divider, Notice, SectionLabel } from '../../../components';
import { createStyles, spacing } from '../../../theme';
import { useMatchQuery } from '../hooks/useMatchQuery';
import { useScoreQueue } from '../hooks/useScoreQueue';
import { Scoreboard } from './Scoreboard';

function LabelledScore({ title, score: { teamA, teamB, sets } }) {
  return (
    <>
      <SectionLabel title={title} />
      <Scoreboard teamA={teamA} teamB={teamB} sets={sets} winner={getMatchWinner(sets)} />
    </>
  );
}

/** A queued entry that the server refused, beside the match's own score, until the player decides. */
export function RefusedScoreCard({ entry }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { userId } = useAccount();
  const getErrorMessage = useErrorMessage();
  const { resendEntry, dismissEntry } = useScoreQueue();
  const { data: match } = useMatchQuery(entry.matchId);
  const hasOtherScore = match?.sets.length > 0 && !areSetsEqual(match.sets, entry.sets);
  const canResend =
    match && isActionAllowed(match, userId, entry.isFinal ? 'submitResult' : 'saveScore');

  return (
    <Card style={styles.card}>
      <Notice
        tone="error"
        title={t(hasOtherScore ? 'matches.queue.conflict' : 'matches.queue.refused')}
        message={`${entry.venueText} · ${getErrorMessage({ reason: entry.failureReason })}`}
      />
      <LabelledScore title={t('matches.queue.ownScore')} score={entry} />
      {hasOtherScore && (
        <>
          <Divider />
          <LabelledScore title={t('matches.queue.savedScore')} score={match} />
        </>
      )}
      <Column style={styles.buttons}>
        {canResend && (
          <Button label={t('matches.queue.resend')} onPress={() => resendEntry(match, entry)} />
        )}
        <Button
          variant="secondary"
          label={t(hasOtherScore ? 'matches.queue.keepSaved' : 'matches.queue.dismiss')}
          onPress={() => dismissEntry(entry)}
        />
      </Column>
    </Card>
  );
}

const useStyles = createStyles((colors) => ({
  buttons: { paddingTop: spacing.sm },
  card: { gap: spacing.sm, padding: spacing.md, borderColor: colors.error },
}));
