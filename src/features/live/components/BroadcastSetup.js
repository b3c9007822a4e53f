import { restoreUnsentPoints } from '@rebond/functions/domain/live/broadcast';
import { getSessionScore, getStartingScore } from '@rebond/functions/domain/live/session';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Card, Row, SegmentedControl, Text, useToast } from '../../../components';
import { useServices } from '../../../services/ServicesProvider';
import { spacing } from '../../../theme';
import { useIsScreenActive } from '../../../utils/useIsScreenActive';
import { useStartBroadcast } from '../hooks/useStartBroadcast';
import { useTeamNames } from '../hooks/useTeamNames';
import { CameraButton } from './CameraButton';
import { CloseButton } from './CloseButton';
import { LiveStage } from './LiveStage';
import { ScoreRibbon } from './ScoreRibbon';
import { StageMessage } from './StageMessage';

function CameraPreview({ facing }) {
  const { CameraView } = useServices().camera;
  const { showError } = useToast();
  const isActive = useIsScreenActive();
  const style = StyleSheet.absoluteFill;
  return <CameraView style={style} facing={facing} isActive={isActive} onError={showError} />;
}

/** Lets the host frame the court and name the first server before followers are notified. */
export function BroadcastSetup({ match, previousSession, previousBroadcast, camera }) {
  const { t } = useTranslation();
  const teamNames = useTeamNames(match);
  const [firstServer, setFirstServer] = useState('A');
  const { mutate: start, isPending } = useStartBroadcast(match.id);
  const startingScore = restoreUnsentPoints(
    getStartingScore({ match, previousSession, firstServer }),
    previousBroadcast,
  );
  const isResuming = startingScore.pointLog !== '';

  return (
    <LiveStage
      video={camera.hasVideo && <CameraPreview facing={camera.facing} />}
      header={
        <>
          <CloseButton />
          <Row justify="flex-end" style={styles.actions}>
            <CameraButton camera={camera} />
          </Row>
        </>
      }
      overlay={<ScoreRibbon score={getSessionScore(startingScore)} teamNames={teamNames} />}
      controls={
        <Card style={styles.panel}>
          {!isResuming && (
            <>
              <Text variant="bodyStrong">{t('live.setup.firstServer')}</Text>
              <SegmentedControl
                options={Object.entries(teamNames).map(([value, label]) => ({ value, label }))}
                value={firstServer}
                onChange={setFirstServer}
              />
            </>
          )}
          <Text variant="caption" color="textSecondary">
            {t(isResuming ? 'live.setup.resumeNote' : 'live.setup.audienceNote')}
          </Text>
          <Button
            icon="access-point"
            label={t(isResuming ? 'live.setup.resume' : 'live.setup.start')}
            isBusy={isPending}
            onPress={() => start(firstServer)}
          />
        </Card>
      }
    >
      {!camera.hasVideo && (
        <StageMessage
          icon="scoreboard"
          title={t('live.setup.scoreboardTitle')}
          message={t(camera.isDenied ? 'live.setup.cameraDenied' : 'live.setup.scoreboardMessage')}
        />
      )}
    </LiveStage>
  );
}

const styles = StyleSheet.create({
  actions: { flex: 1 },
  panel: { gap: spacing.sm, padding: spacing.md },
});
