import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useIsOnline } from '../../../api/useIsOnline';
import { Button } from '../../../components';
import { createStyles, MIN_TOUCH_SIZE } from '../../../theme';
import { useHeartbeat } from '../hooks/useHeartbeat';
import { useKeepAwake } from '../hooks/useKeepAwake';
import { useLiveStream } from '../hooks/useLiveStream';
import { useScoreControls } from '../hooks/useScoreControls';
import { useStageLayout } from '../hooks/useStageLayout';
import { useTeamNames } from '../hooks/useTeamNames';
import { CameraButton } from './CameraButton';
import { LargeScore } from './LargeScore';
import { LiveStage } from './LiveStage';
import { LiveStatus } from './LiveStatus';
import { PointKeys } from './PointKeys';
import { ScoreOverlay } from './ScoreOverlay';
import { StageNotice } from './StageNotice';

/** The host's screen while live. Most points leave its props unchanged. */
export const BroadcastConsole = memo(function BroadcastConsoleContent({
  matchId,
  broadcastId,
  channelName,
  startedAt,
  teamA,
  teamB,
  canScore,
  canUndo,
  camera,
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOnline = useIsOnline();
  const { isNarrow } = useStageLayout();
  const teamNames = useTeamNames({ teamA, teamB });
  const { scorePoint, undoLastPoint, confirmEnd } = useScoreControls(broadcastId);
  const { VideoView, isReconnecting } = useLiveStream('publish', channelName, camera.hasVideo);
  useHeartbeat({ matchId, broadcastId }, camera.hasVideo);
  useKeepAwake();

  return (
    <LiveStage
      video={VideoView && <VideoView style={StyleSheet.absoluteFill} facing={camera.facing} />}
      header={
        <>
          <LiveStatus matchId={matchId} startedAt={startedAt} isTimeOnly={isNarrow} />
          <CameraButton camera={camera} />
          <Button size="small" variant="danger" label={t('live.end.action')} onPress={confirmEnd} />
        </>
      }
      notice={
        isOnline ? (
          isReconnecting && <StageNotice icon="video-off" message={t('live.reconnecting')} />
        ) : (
          <StageNotice icon="wifi-off" message={t('live.broadcaster.offline')} />
        )
      }
      overlay={<ScoreOverlay teamNames={teamNames} />}
      controls={
        <>
          {canScore ? (
            <PointKeys teamNames={teamNames} onPoint={scorePoint} />
          ) : (
            <Button icon="flag-checkered" label={t('live.end.confirm')} onPress={confirmEnd} />
          )}
          <Button
            variant="dashed"
            icon="undo"
            label={t('live.broadcaster.undo')}
            disabled={!canUndo}
            onPress={undoLastPoint}
            style={styles.undo}
          />
        </>
      }
    >
      {!VideoView && <LargeScore teamNames={teamNames} />}
    </LiveStage>
  );
});

const useStyles = createStyles((colors) => ({
  undo: { minHeight: MIN_TOUCH_SIZE, backgroundColor: colors.mediaOverlay },
}));
