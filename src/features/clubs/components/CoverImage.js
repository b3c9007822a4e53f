import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { CourtIllustration } from '../../../components';

/** Fills its parent. The illustration shows without a cover, and while one loads or fails. */
export function CoverImage({ club }) {
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <CourtIllustration palette="night" style={StyleSheet.absoluteFill} />
      {Boolean(club.coverUrl) && (
        <Image
          source={{ uri: club.coverUrl }}
          recyclingKey={club.coverUrl}
          contentFit="cover"
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}
