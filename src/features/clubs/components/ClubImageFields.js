import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, IconButton, ListRow, ProgressBar, Row } from '../../../components';
import { radii, spacing } from '../../../theme';
import { useClubImage } from '../hooks/useClubImage';
import { ClubLogo } from './ClubLogo';
import { CoverImage } from './CoverImage';

const PREVIEW_SIZE = 52;

function ImageRow({ club, field, preview }) {
  const { t } = useTranslation();
  const { isUploading, isBusy, progress, changeImage, removeImage } = useClubImage(club.id, field);
  const texts = t(`clubs.editor.images.${field}`, { returnObjects: true });

  return (
    <>
      <ListRow
        leading={preview}
        title={texts.title}
        trailing={
          <Row>
            {Boolean(club[field]) && (
              <IconButton
                icon="trash-can-outline"
                label={texts.remove}
                disabled={isBusy}
                onPress={removeImage}
              />
            )}
            <IconButton
              icon="camera"
              label={texts.choose}
              disabled={isBusy}
              onPress={changeImage}
            />
          </Row>
        }
      />
      {isUploading && <ProgressBar ratio={progress} label={t('clubs.editor.uploading')} />}
    </>
  );
}

export function ClubImageFields({ club }) {
  const coverPreview = (
    <View style={styles.coverPreview}>
      <CoverImage club={club} />
    </View>
  );
  return (
    <Card isPadded={false} style={styles.card}>
      <ImageRow
        club={club}
        field="logoUrl"
        preview={<ClubLogo club={club} size={PREVIEW_SIZE} />}
      />
      <ImageRow club={club} field="coverUrl" preview={coverPreview} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  coverPreview: {
    width: PREVIEW_SIZE,
    height: PREVIEW_SIZE,
    overflow: 'hidden',
    borderRadius: radii.md,
  },
});
