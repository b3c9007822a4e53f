import { useNavigation } from '@react-navigation/native';
import { splitIntoChunks } from '@rebond/functions/domain/collections';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PagedList, Row, Touchable } from '../../../components';
import { useFormat } from '../../../i18n/useFormat';
import { createStyles, radii, spacing } from '../../../theme';
import { Media } from '../../feed/components/Media';
import { useClubPhotos } from '../hooks/useClubPhotos';

const COLUMN_INDEXES = [0, 1, 2];
const getRowKey = ([firstPhoto]) => firstPhoto.id;

function Thumbnail({ photo }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { formatDate } = useFormat();
  const date = formatDate(photo.createdAt, 'dateYear');
  return (
    <Touchable
      label={photo.caption || t('clubs.photos.label', { date })}
      testID="clubPhoto"
      style={styles.thumbnail}
      onPress={() => navigation.push('ClubPhotos', { clubId: photo.authorId, postId: photo.id })}
    >
      <Media uri={photo.mediaUrl} mediaType="photo" />
    </Touchable>
  );
}

export function PhotoGrid({ clubId, ...listProps }) {
  const styles = useStyles();
  const { query, items } = useClubPhotos(clubId);
  return (
    <PagedList
      query={query}
      items={splitIntoChunks(items, COLUMN_INDEXES.length)}
      keyExtractor={getRowKey}
      gap={spacing.xs}
      skeleton="cards"
      renderItem={({ item: photos }) => (
        <Row gap={spacing.xs}>
          {COLUMN_INDEXES.map((index) => (
            <View key={index} style={styles.cell}>
              {photos[index] && <Thumbnail photo={photos[index]} />}
            </View>
          ))}
        </Row>
      )}
      {...listProps}
    />
  );
}

const useStyles = createStyles((colors) => ({
  cell: { flex: 1, aspectRatio: 1 },
  thumbnail: { flex: 1, overflow: 'hidden', borderRadius: radii.sm, backgroundColor: colors.inset },
}));
