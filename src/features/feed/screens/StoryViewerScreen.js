import { useIsFocused, useNavigation, useRoute } from '@react-navigation/native';
import { useEffect } from 'react';
import { StoryPlayer } from '../components/StoryPlayer';
import { SwipeDownArea } from '../components/SwipeDownArea';
import { useStories } from '../hooks/useStories';
import { useStoryPlaylist } from '../hooks/useStoryPlaylist';

export function StoryViewerScreen() {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { authorKey } = useRoute().params ?? {};
  const { storyGroups, markAsSeen } = useStories();
  const { story, authorStories, showNext, showPrevious } = useStoryPlaylist(storyGroups, authorKey);
  const { id: storyId, expiresAt } = story ?? {};
  const close = () => navigation.goBack();

  useEffect(() => {
    if (!isFocused) {
      return;
    }
    if (storyId) {
      markAsSeen(storyId, expiresAt);
    } else {
      navigation.goBack();
    }
  }, [isFocused, storyId, expiresAt, markAsSeen, navigation]);

  return (
    <SwipeDownArea onSwipeDown={close}>
      {story && (
        <StoryPlayer
          key={story.id}
          story={story}
          authorStories={authorStories}
          onNext={showNext}
          onPrevious={showPrevious}
          onClose={close}
        />
      )}
    </SwipeDownArea>
  );
}
