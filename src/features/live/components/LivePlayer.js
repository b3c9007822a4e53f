import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useIsOnline } from '../../../api/useIsOnline';
import { Column, IconButton, Row, Text } from '../../../components';
import { PlayerAvatar } from '../../players/components/PlayerAvatar';
import { usePlayerName } from '../../players/hooks/usePlayerName';
import { usePlayer } from '../../players/hooks/usePlayers';
import { SafetyMenu } from '../../safety/components/SafetyMenu';
import { useKeepAwake } from '../hooks/useKeepAwake';
import { useLiveStream } from '../hooks/useLiveStream';
import { usePresence } from '../hooks/usePresence';
import { useStageLayout } from '../hooks/useStageLayout';
import { useTeamNames } from '../hooks/useTeamNames';
import { CloseButton } from './CloseButton';
import { LargeScore } from './LargeScore';
import { LiveStage } from './LiveStage';
import { LiveStatus } from './LiveStatus';
import { ScoreOverlay } from './ScoreOverlay';
import { StageNotice } from './StageNotice';

const EVENT_COUNT = 3;

function HostHeading({ hostId, venueText }) {
  const host = usePlayer(hostId);
  const getPlayerName = usePlayerName();
  return (
    <Row style={styles.host}>
      <PlayerAvatar player={host} size={40} ring="live" />
      <Column gap={0} style={styles.host}>
        <Text role="heading" variant="bodyStrong" numberOfLines={1}>
          {getPlayerName(host)}
        </Text>
        <Text variant="caption" color="onMediaSecondary" numberOfLines={1}>
          {venueText}
        </Text>
      </Column>
    </Row>
  );
}

function SessionMenu({ matchId, hostId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isVisible, setIsVisible] = useState(false);
  const actions = [
    {
      label: t('live.summary.seeMatch'),
      icon: 'tennis',
      onPress: () => navigation.push('MatchDetail', { matchId }),
    },
  ];

  return (
    <>
      <IconButton
        icon="dots-horizontal"
        variant="onMedia"
        label={t('common.more')}
        onPress={() => setIsVisible(true)}
      />
      <SafetyMenu
        isVisible={isVisible}
        onClose={() => setIsVisible(false)}
        targetType="liveSession"
        targetId={matchId}
        blockableUserId={hostId}
        actions={actions}
      />
    </>
  );
}

/** A viewer's screen while `session` is live. The score does not depend on the video. */
export function LivePlayer({ session }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { isCompact, isLandscape } = useStageLayout();
  const teamNames = useTeamNames(session);
  const { matchId, hostId, venueText, channelName, hasVideo, startedAt } = session;
  const { VideoView, isReconnecting } = useLiveStream('watch', channelName, hasVideo);
  usePresence(matchId);
  useKeepAwake();
  const status = <LiveStatus matchId={matchId} startedAt={startedAt} minViewerCount={1} />;

  return (
    <LiveStage
      video={VideoView && <VideoView style={StyleSheet.absoluteFill} />}
      header={
        <>
          <HostHeading hostId={hostId} venueText={venueText} />
          {isLandscape && status}
          <SessionMenu matchId={matchId} hostId={hostId} />
          <CloseButton />
        </>
      }
      notice={
        <>
          {!isLandscape && <Row>{status}</Row>}
          {(isReconnecting || !isOnline) && (
            <StageNotice
              icon={isOnline ? 'video-off' : 'wifi-off'}
              message={t('live.reconnecting')}
            />
          )}
        </>
      }
      overlay={<ScoreOverlay teamNames={teamNames} eventCount={isCompact ? 0 : EVENT_COUNT} />}
    >
      {!VideoView && <LargeScore teamNames={teamNames} />}
    </LiveStage>
  );
}

const styles = StyleSheet.create({ host: { flex: 1 } });
