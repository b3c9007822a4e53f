import { useCallback, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { PagedList } from '../../../components';
import { useIsScreenActive } from '../../../utils/useIsScreenActive';
import { PostCard } from './PostCard';
import { PostMenu } from './PostMenu';

const VIEWABILITY_CONFIG = { itemVisiblePercentThreshold: 60 };
const getPostType = (post) => post.mediaType ?? 'text';

/** A `PagedList` of posts, in which only the first visible video plays. */
export function PostList({ posts, ...listProps }) {
  const isScreenActive = useIsScreenActive();
  const isMotionReduced = useReducedMotion();
  const [visibleRange, setVisibleRange] = useState([0, 0]);
  const [menu, setMenu] = useState(null);
  const openMenu = useCallback((post) => setMenu({ post, isVisible: true }), []);

  // Indexes, not ids: the list does not report a change of the post at a visible index.
  const handleViewableItemsChanged = useCallback(({ viewableItems }) => {
    const indexes = viewableItems.map(({ index }) => index);
    setVisibleRange([Math.min(...indexes), Math.max(...indexes) + 1]);
  }, []);

  const visibleVideo = posts.slice(...visibleRange).find(({ mediaType }) => mediaType === 'video');
  const playingPost = isScreenActive && !isMotionReduced ? visibleVideo : null;

  return (
    <>
      <PagedList
        items={posts}
        renderItem={({ item }) => (
          <PostCard post={item} isPlaying={item === playingPost} onOpenMenu={openMenu} />
        )}
        getItemType={getPostType}
        skeleton="post"
        viewabilityConfig={VIEWABILITY_CONFIG}
        onViewableItemsChanged={handleViewableItemsChanged}
        {...listProps}
      />
      {menu && <PostMenu {...menu} onClose={() => setMenu({ ...menu, isVisible: false })} />}
    </>
  );
}
