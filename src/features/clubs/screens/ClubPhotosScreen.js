import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, Row, Text } from '../../../components';
import { useFormat } from '../../../i18n/useFormat';
import { MediaScreen } from '../../feed/components/MediaScreen';
import { PostMenu } from '../../feed/components/PostMenu';
import { SwipeDownArea } from '../../feed/components/SwipeDownArea';
import { PhotoPager } from '../components/PhotoPager';
import { useClubPhotos } from '../hooks/useClubPhotos';

function PhotoFooter({ photos, index, onShowIndex }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { caption, createdAt } = photos[index];
  return (
    <>
      {Boolean(caption) && (
        <Text color="onMedia" align="center" numberOfLines={4}>
          {caption}
        </Text>
      )}
      <Row justify="space-between">
        <IconButton
          icon="chevron-left"
          variant="onMedia"
          label={t('clubs.photos.previous')}
          disabled={index === 0}
          onPress={() => onShowIndex(index - 1)}
        />
        <Text variant="bodySmall" color="onMediaSecondary">
          {formatDate(createdAt, 'dateYear')}
        </Text>
        <IconButton
          icon="chevron-right"
          variant="onMedia"
          label={t('clubs.photos.next')}
          disabled={index === photos.length - 1}
          onPress={() => onShowIndex(index + 1)}
        />
      </Row>
    </>
  );
}

export function ClubPhotosScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { clubId, postId } = useRoute().params;
  const { query, items: photos } = useClubPhotos(clubId);
  const pagerRef = useRef(null);
  const [initialIndex] = useState(() =>
    Math.max(
      0,
      photos.findIndex(({ id }) => id === postId),
    ),
  );
  const [scrolledIndex, setScrolledIndex] = useState(initialIndex);
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const close = () => navigation.goBack();

  // A manager can delete the photo on screen, and it may be the last one.
  const index = Math.min(scrolledIndex, photos.length - 1);
  const isEmpty = photos.length === 0;
  useEffect(() => {
    if (isEmpty) {
      navigation.goBack();
    }
  }, [isEmpty, navigation]);
  if (isEmpty) {
    return null;
  }

  const header = (
    <Row justify="space-between">
      <IconButton icon="close" variant="onMedia" label={t('common.close')} onPress={close} />
      <Text variant="label" color="onMedia" aria-live="polite">
        {`${index + 1} / ${photos.length}${query.hasNextPage ? '+' : ''}`}
      </Text>
      <IconButton
        icon="dots-horizontal"
        variant="onMedia"
        label={t('common.more')}
        onPress={() => setIsMenuVisible(true)}
      />
    </Row>
  );
  const showIndex = (nextIndex) => pagerRef.current.scrollToIndex({ index: nextIndex });

  return (
    <SwipeDownArea onSwipeDown={close}>
      <MediaScreen
        header={header}
        footer={<PhotoFooter photos={photos} index={index} onShowIndex={showIndex} />}
      >
        <PhotoPager
          ref={pagerRef}
          photos={photos}
          initialIndex={Math.min(initialIndex, photos.length - 1)}
          onIndexChange={setScrolledIndex}
          onEndReached={() => query.hasNextPage && query.fetchNextPage({ cancelRefetch: false })}
        />
      </MediaScreen>
      <PostMenu
        post={photos[index]}
        isVisible={isMenuVisible}
        onClose={() => setIsMenuVisible(false)}
      />
    </SwipeDownArea>
  );
}
