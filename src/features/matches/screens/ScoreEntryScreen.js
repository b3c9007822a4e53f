import { useNavigation, useRoute } from '@react-navigation/native';
import { isActionAllowed } from '@rebond/functions/domain/matches/stateMachine';
import { findInvalidSetIndex } from '@rebond/functions/domain/score';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useAccount } from '../../../api/AccountProvider';
import { Button, Header, Screen, useDiscardWarning, useToast } from '../../../components';
import { useServices } from '../../../services/ServicesProvider';
import { spacing } from '../../../theme';
import { usePlayers } from '../../players/hooks/usePlayers';
import { MatchFallbackScreen } from '../components/MatchFallbackScreen';
import { ScoreGrid } from '../components/score/ScoreGrid';
import { ScoreHint } from '../components/score/ScoreHint';
import { ScoreKeypad } from '../components/score/ScoreKeypad';
import { useMatchQuery } from '../hooks/useMatchQuery';
import { useScoreDraft } from '../hooks/useScoreDraft';
import { useScoreQueue } from '../hooks/useScoreQueue';
import { useTeamName } from '../hooks/useTeamName';
import { getCellPosition } from '../scoreDraft';
import { getBaseScore } from '../scoreQueue';

/** Below this window height, the grid and the buttons shrink so that an error stays in view. */
const COMPACT_HEIGHT = 700;

function ScoreForm({ match, proposedSets }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { userId } = useAccount();
  const { haptics } = useServices();
  const { showError } = useToast();
  const isCompact = useWindowDimensions().height < COMPACT_HEIGHT;
  const getTeamName = useTeamName();
  const playersByTeam = { A: usePlayers(match.teamA), B: usePlayers(match.teamB) };
  const teamNames = { A: getTeamName(playersByTeam.A), B: getTeamName(playersByTeam.B) };
  const { queue, enqueueScore } = useScoreQueue();
  const score = useScoreDraft(getBaseScore(queue, match), proposedSets);
  const { draft, sets, winner, isValid, isChanged, baseVersion } = score;
  const allowRemoval = useDiscardWarning(isChanged);
  const canSave = isValid && isChanged && !winner && isActionAllowed(match, userId, 'saveScore');

  async function sendScore() {
    try {
      await enqueueScore(match, { sets, baseVersion, isFinal: Boolean(winner) });
    } catch (error) {
      showError(error);
      return;
    }
    haptics.play('success');
    allowRemoval();
    navigation.popTo('MatchDetail', { matchId: match.id });
  }

  function getKeypadTitle() {
    if (draft.activeIndex === null) {
      return t('matches.score.selectCell');
    }
    const { team, setIndex } = getCellPosition(draft.activeIndex);
    return t('matches.score.gamesFor', { name: teamNames[team], number: setIndex + 1 });
  }

  const footer = (
    <>
      <ScoreKeypad
        title={getKeypadTitle()}
        disabled={draft.activeIndex === null}
        onPressKey={score.pressKey}
      />
      <View style={[styles.buttons, isCompact && styles.buttonRow]}>
        <Button
          variant="dashed"
          icon={isCompact ? undefined : 'undo'}
          label={t('matches.score.undo')}
          disabled={!draft.previousDraft}
          onPress={score.undo}
        />
        <Button
          label={t(canSave ? 'matches.score.save' : 'matches.score.submit')}
          disabled={!canSave && !winner}
          onPress={sendScore}
          style={isCompact && styles.wideButton}
        />
      </View>
    </>
  );

  return (
    <Screen
      isScrollable
      header={<Header title={t('matches.actions.enterScore')} />}
      footer={footer}
    >
      <ScoreGrid
        playersByTeam={playersByTeam}
        draft={draft}
        invalidSetIndex={score.invalidSetIndex}
        isCompact={isCompact}
        onSelectCell={score.selectCell}
      />
      <ScoreHint
        match={match}
        score={score}
        teamNames={teamNames}
        isProposed={Boolean(proposedSets)}
      />
    </Screen>
  );
}

/** A link can put anything in `proposedSets`. */
function areValidSets(sets) {
  return Array.isArray(sets) && sets.length > 0 && findInvalidSetIndex(sets) === -1;
}

export function ScoreEntryScreen() {
  const { t } = useTranslation();
  const { userId } = useAccount();
  const { matchId, proposedSets } = useRoute().params ?? {};
  const query = useMatchQuery(matchId);
  const { data: match } = query;

  if (!match || !isActionAllowed(match, userId, 'submitResult')) {
    const refusal = { title: t('matches.score.locked'), message: t('matches.score.lockedHint') };
    return (
      <MatchFallbackScreen
        query={query}
        title={t('matches.actions.enterScore')}
        refusal={refusal}
      />
    );
  }
  return (
    <ScoreForm match={match} proposedSets={areValidSets(proposedSets) ? proposedSets : null} />
  );
}

const styles = StyleSheet.create({
  buttons: { gap: spacing.sm },
  buttonRow: { flexDirection: 'row' },
  wideButton: { flex: 1 },
});
