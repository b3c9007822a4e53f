import { areOpponents, getTeam } from '@rebond/functions/domain/matches/lineup';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAccount } from '../../../../api/AccountProvider';
import { useIsOnline } from '../../../../api/useIsOnline';
import { Button, Card, Column, EmptyState, Notice, Row, Text } from '../../../../components';
import { spacing } from '../../../../theme';
import { usePlayerName } from '../../../players/hooks/usePlayerName';
import { usePlayer } from '../../../players/hooks/usePlayers';
import { RefusedScoreCard } from '../RefusedScoreCard';

function useFirstName(userId) {
  return usePlayerName()(usePlayer(userId), 'first');
}

function QueuedScoreNotice() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  return (
    <Notice
      tone="accent"
      icon="cloud-upload-outline"
      title={t(isOnline ? 'matches.queue.sending' : 'matches.queue.stored')}
      message={!isOnline && t('matches.queue.storedHint')}
    />
  );
}

function DisputeNotice({ match, dispute, actions }) {
  const { t } = useTranslation();
  const disputerName = useFirstName(dispute.userId);
  const submitterName = useFirstName(match.submittedBy);
  const nextStep = actions.can('submitResult')
    ? t('matches.notices.correctScore')
    : t('matches.notices.awaitingCorrection', { name: submitterName });

  return (
    <Notice
      tone="error"
      title={t('matches.notices.disputedBy', { name: disputerName })}
      message={`${t('matches.notices.quote', { text: dispute.reason })}\n${nextStep}`}
    />
  );
}

function DeclineNotice({ userId }) {
  const { t } = useTranslation();
  const name = useFirstName(userId);
  return <Notice icon="account-remove" message={t('matches.notices.declined', { name })} />;
}

function CancellationRequest({ match, actions }) {
  const { t } = useTranslation();
  const name = useFirstName(match.cancellationRequestedBy);

  if (!actions.can('cancel')) {
    return (
      <Notice
        icon="calendar-question"
        title={t('matches.notices.cancellationRequested')}
        message={t('matches.notices.awaitingAgreement')}
        actionLabel={actions.can('dismissCancellation') && t('matches.actions.withdrawRequest')}
        onAction={actions.dismissCancellation}
      />
    );
  }
  return (
    <Card tone="accent" style={styles.card}>
      <Column gap={2}>
        <Text variant="bodyStrong">{t('matches.questions.cancellation.summary', { name })}</Text>
        <Text variant="bodySmall">{t('matches.notices.cancellationEffect')}</Text>
      </Column>
      <Row>
        <Button
          size="small"
          variant="secondary"
          label={t('matches.actions.keepMatch')}
          onPress={actions.dismissCancellation}
          style={styles.button}
        />
        <Button
          size="small"
          variant="inverse"
          label={t('matches.actions.agreeToCancel')}
          onPress={actions.cancelMatch}
          style={styles.button}
        />
      </Row>
    </Card>
  );
}

/** What the player must know before the rest: an unsent score, a dispute, a cancellation. */
export function MatchNotices({ match, queuedEntry, actions }) {
  const { t } = useTranslation();
  const { userId } = useAccount();
  const dispute = match.validations.find(({ vote }) => vote === 'dispute');
  const declinedInvites = actions.can('edit')
    ? match.invites.filter(({ status }) => status === 'declined')
    : [];
  const isAutoValidated =
    match.state === 'validated' &&
    !match.validations.some((vote) => areOpponents(match, vote.userId, match.submittedBy));

  return (
    <>
      {queuedEntry?.failureReason ? (
        <RefusedScoreCard entry={queuedEntry} />
      ) : (
        queuedEntry && <QueuedScoreNotice />
      )}
      {dispute && <DisputeNotice match={match} dispute={dispute} actions={actions} />}
      {Boolean(match.cancellationRequestedBy) && getTeam(match, userId) !== null && (
        <CancellationRequest match={match} actions={actions} />
      )}
      {match.state === 'invited' &&
        declinedInvites.map((invite) => (
          <DeclineNotice key={invite.userId} userId={invite.userId} />
        ))}
      {match.state === 'draft' && <Notice message={t('matches.notices.draft')} />}
      {match.state === 'cancelled' && (
        <EmptyState
          icon="calendar-remove"
          tone="neutral"
          title={t('matches.notices.cancelled')}
          message={t('matches.notices.cancelledHint')}
        />
      )}
      {isAutoValidated && (
        <Notice icon="timer-check" message={t('matches.notices.autoValidated')} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.md }, button: { flex: 1 } });
