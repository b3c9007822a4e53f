import { useNavigation } from '@react-navigation/native';
import { getProposedSets, getSessionScore } from '@rebond/functions/domain/live/session';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../../api/AccountProvider';
import { Button } from '../../../components';
import { useMatchQuery } from '../../matches/hooks/useMatchQuery';
import { useOpenMatch } from '../hooks/useOpenMatch';
import { useTeamNames } from '../hooks/useTeamNames';
import { CloseButton } from './CloseButton';
import { LiveStage } from './LiveStage';
import { ScoreRibbon } from './ScoreRibbon';
import { StageMessage } from './StageMessage';

const ICONS = {
  won: 'trophy',
  ended: 'flag-checkered',
  timeout: 'wifi-off',
  replaced: 'cellphone-arrow-down',
  cancelled: 'close-circle',
  submitted: 'check-decagram',
};

function getOutcome({ session, score, match }) {
  if (match?.state === 'cancelled') {
    return 'cancelled';
  }
  if (session.status === 'interrupted') {
    return 'replaced';
  }
  if (score.winner) {
    return 'won';
  }
  if (match?.winner) {
    return 'submitted';
  }
  return session.endReason === 'timeout' ? 'timeout' : 'ended';
}

/** The end of a session or of a broadcast. Its players are offered the completed sets. */
export function SessionSummary({ session, onResume }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { userId } = useAccount();
  const { matchId } = session;
  const { data: match = null } = useMatchQuery(matchId);
  const openMatch = useOpenMatch(matchId);
  const teamNames = useTeamNames(session);
  const score = getSessionScore(session);
  const outcome = getOutcome({ session, score, match });
  const proposedSets = getProposedSets(session, match, userId);

  return (
    <LiveStage
      header={<CloseButton />}
      overlay={<ScoreRibbon score={score} teamNames={teamNames} />}
      controls={
        <>
          {Boolean(onResume) && <Button label={t('live.summary.resume')} onPress={onResume} />}
          {Boolean(proposedSets) && (
            <Button
              variant={onResume ? 'inverse' : 'primary'}
              label={t('live.summary.useScore')}
              onPress={() => navigation.replace('ScoreEntry', { matchId, proposedSets })}
            />
          )}
          <Button
            variant={onResume || proposedSets ? 'inverse' : 'primary'}
            label={t('live.summary.seeMatch')}
            onPress={openMatch}
          />
        </>
      }
    >
      <StageMessage
        icon={ICONS[outcome]}
        title={t(`live.summary.${outcome}.title`)}
        message={t(`live.summary.${outcome}.message`, { team: teamNames[score.winner] })}
      />
    </LiveStage>
  );
}
