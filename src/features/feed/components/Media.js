import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Column, Icon, Text } from '../../../components';
import { useServices } from '../../../services/ServicesProvider';

const BACKDROP_BLUR_RADIUS = 30;

/**
 * A photo or a video that fills its parent. `onSettled({ durationSeconds })` is called once it has
 * loaded or failed; `videoProps` go to the `VideoPlayer`.
 */
export function Media({ uri, mediaType, contentFit = 'cover', onSettled, ...videoProps }) {
  const { t } = useTranslation();
  const { VideoPlayer } = useServices().views;
  const [failedUri, setFailedUri] = useState(null);

  function handleError() {
    setFailedUri(uri);
    onSettled?.({});
  }

  if (failedUri === uri) {
    return (
      <Column align="center" justify="center" style={StyleSheet.absoluteFill}>
        <Icon name="image-off-outline" size={32} color="textSecondary" />
        <Text variant="bodySmall" color="textSecondary" align="center" numberOfLines={2}>
          {t('feed.media.unavailable')}
        </Text>
      </Column>
    );
  }
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      {mediaType === 'photo' && contentFit === 'contain' && (
        <Image source={{ uri }} blurRadius={BACKDROP_BLUR_RADIUS} style={styles.backdrop} />
      )}
      {mediaType === 'video' ? (
        <VideoPlayer
          key={uri}
          uri={uri}
          contentFit={contentFit}
          onLoad={onSettled}
          onError={handleError}
          style={StyleSheet.absoluteFill}
          {...videoProps}
        />
      ) : (
        <Image
          source={{ uri }}
          recyclingKey={uri}
          contentFit={contentFit}
          onLoad={() => onSettled?.({})}
          onError={handleError}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ backdrop: { position: 'absolute', inset: 0, opacity: 0.6 } });
