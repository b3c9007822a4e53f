import { useScrollToTop } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAccount } from '../../../api/AccountProvider';
import { Button, Screen } from '../../../components';
import { spacing } from '../../../theme';
import { LiveNow } from '../../live/components/LiveNow';
import { MatchPrompts } from '../../matches/components/MatchPrompts';
import { DraftCard } from '../components/DraftCard';
import { EmptyFeed } from '../components/EmptyFeed';
import { HomeHeader } from '../components/HomeHeader';
import { PostList } from '../components/PostList';
import { StoryBar } from '../components/StoryBar';
import { useDrafts } from '../hooks/useDrafts';
import { useFeed } from '../hooks/useFeed';

const MAX_TOP_OFFSET = 200;

export function HomeScreen() {
  const { t } = useTranslation();
  const { userId } = useAccount();
  const { query, posts, newPosts, showNewPosts } = useFeed();
  const { drafts } = useDrafts();
  const listRef = useRef(null);
  const [isAtTop, setIsAtTop] = useState(true);
  useScrollToTop(listRef);

  // New posts wait behind the pill, unless the list is empty or the player awaits their own.
  const hasOwnNewPost = newPosts.some(({ uploaderId }) => uploaderId === userId);
  const showsAtOnce = newPosts.length > 0 && (posts.length === 0 || (hasOwnNewPost && isAtTop));
  const showAtOnce = useEffectEvent(showNewPosts);
  useEffect(() => {
    if (showsAtOnce) {
      showAtOnce();
    }
  }, [showsAtOnce]);

  function scrollToNewPosts() {
    listRef.current.scrollToOffset({ offset: 0, animated: false });
    showNewPosts();
  }

  return (
    <Screen header={<HomeHeader />} hasTabBar>
      <PostList
        ref={listRef}
        query={query}
        posts={posts}
        header={
          <>
            <StoryBar />
            {drafts.map((draft) => (
              <DraftCard key={draft.id} draft={draft} />
            ))}
            <MatchPrompts />
            <LiveNow />
          </>
        }
        empty={<EmptyFeed />}
        onScroll={({ nativeEvent }) => setIsAtTop(nativeEvent.contentOffset.y < MAX_TOP_OFFSET)}
      />
      <View aria-live="polite" style={styles.pillArea}>
        {newPosts.length > 0 && !showsAtOnce && (
          <Button
            size="small"
            icon="arrow-up"
            label={t('feed.newPosts')}
            onPress={scrollToNewPosts}
          />
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  pillArea: { position: 'absolute', bottom: spacing.lg, alignSelf: 'center' },
});
