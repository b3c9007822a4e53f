import { useNavigation, useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { IconButton, Row } from '../../../components';
import { Media } from '../components/Media';
import { MediaScreen } from '../components/MediaScreen';
import { SwipeDownArea } from '../components/SwipeDownArea';
import { useIsScreenActive } from '../../../utils/useIsScreenActive';

/** A post's photo uncropped, or its video with sound. */
export function MediaViewerScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { mediaUrl, mediaType } = useRoute().params;
  const isScreenActive = useIsScreenActive();
  const close = () => navigation.goBack();

  return (
    <SwipeDownArea onSwipeDown={close}>
      <MediaScreen
        header={
          <Row>
            <IconButton icon="close" variant="onMedia" label={t('common.close')} onPress={close} />
          </Row>
        }
      >
        <Media
          uri={mediaUrl}
          mediaType={mediaType}
          contentFit="contain"
          isPaused={!isScreenActive}
          isLooping
        />
      </MediaScreen>
    </SwipeDownArea>
  );
}
