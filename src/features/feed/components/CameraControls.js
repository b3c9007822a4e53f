import { MAX_VIDEO_SECONDS } from '@rebond/functions/domain/feed/media';
import { SECOND_MS } from '@rebond/functions/domain/time';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { Badge, Touchable } from '../../../components';
import { createStyles, radii, useTheme } from '../../../theme';
import { useCurrentTime } from '../../../utils/useCurrentTime';

const SHUTTER_SIZE = 78;

/** `state` is 'photo', 'video', 'recording' or 'busy'. */
export function ShutterButton({ state, onPress }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <Touchable
      label={t(`feed.camera.shutter.${state}`)}
      disabled={state === 'busy'}
      onPress={onPress}
      style={styles.ring}
    >
      {state === 'busy' ? (
        <ActivityIndicator aria-hidden color={colors.onMedia} />
      ) : (
        <View style={[styles.disc, styles[state]]} />
      )}
    </Touchable>
  );
}

/** Counts the seconds since it mounted. */
export function RecordingTimer() {
  const { t } = useTranslation();
  const [startTime] = useState(Date.now);
  const seconds = Math.max(0, Math.round((useCurrentTime(SECOND_MS) - startTime) / SECOND_MS));
  return (
    <Badge tone="live" label={t('feed.camera.timer', { seconds, limit: MAX_VIDEO_SECONDS })} />
  );
}

const useStyles = createStyles((colors) => ({
  ring: {
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 4,
    borderColor: colors.onMedia,
  },
  disc: { width: 62, height: 62, borderRadius: radii.pill },
  photo: { backgroundColor: colors.accent },
  video: { backgroundColor: colors.live },
  recording: { width: 30, height: 30, borderRadius: radii.xs, backgroundColor: colors.live },
}));
