import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, IconButton, Row } from '../../../components';
import { createStyles, radii, spacing } from '../../../theme';
import { useIsScreenActive } from '../../../utils/useIsScreenActive';
import { useMediaPreparation } from '../hooks/useMediaPreparation';
import { Media } from './Media';

/** `value` is a prepared `MediaFile` or null. The camera returns its file as a route parameter. */
export function MediaField({ value, onChange, kind }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const isScreenActive = useIsScreenActive();
  const { pickFile } = useMediaPreparation();

  async function pickFromGallery() {
    const file = await pickFile(kind === 'photo' ? 'photo' : 'mixed');
    if (file) {
      onChange(file);
    }
  }

  if (value) {
    return (
      <View style={styles.preview}>
        <Media
          uri={value.uri}
          mediaType={value.mediaType}
          contentFit={kind === 'story' ? 'contain' : 'cover'}
          isPaused={!isScreenActive}
          isMuted
          isLooping
        />
        <IconButton
          icon="close"
          variant="onMedia"
          label={t(`feed.media.remove.${value.mediaType}`)}
          onPress={() => onChange(null)}
          style={styles.removeButton}
        />
      </View>
    );
  }
  return (
    <Row>
      <Button
        variant="secondary"
        icon="camera-outline"
        label={t('feed.composer.camera')}
        onPress={() => navigation.push('StoryCamera', { kind })}
        style={styles.sourceButton}
      />
      <Button
        variant="secondary"
        icon="image-outline"
        label={t('feed.composer.gallery')}
        onPress={pickFromGallery}
        style={styles.sourceButton}
      />
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  preview: {
    aspectRatio: 4 / 3,
    borderRadius: radii.lg,
    overflow: 'hidden',
    backgroundColor: colors.inset,
  },
  removeButton: { position: 'absolute', top: spacing.sm, right: spacing.sm },
  sourceButton: { flex: 1 },
}));
