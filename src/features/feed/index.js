import { FeedTask } from './components/FeedTask';
import { HomeScreen } from './screens/HomeScreen';
import { MediaViewerScreen } from './screens/MediaViewerScreen';
import { PostComposerScreen } from './screens/PostComposerScreen';
import { StoryCameraScreen } from './screens/StoryCameraScreen';
import { StoryViewerScreen } from './screens/StoryViewerScreen';

const EDITOR_OPTIONS = { animation: 'slide_from_bottom' };
const VIEWER_OPTIONS = { animation: 'fade' };

export const feedFeature = {
  routes: [
    { name: 'Home', component: HomeScreen, path: '' },
    {
      name: 'PostComposer',
      component: PostComposerScreen,
      path: 'compose',
      options: EDITOR_OPTIONS,
    },
    { name: 'StoryCamera', component: StoryCameraScreen, options: EDITOR_OPTIONS },
    { name: 'StoryViewer', component: StoryViewerScreen, options: VIEWER_OPTIONS },
    { name: 'MediaViewer', component: MediaViewerScreen, options: VIEWER_OPTIONS },
  ],
  BackgroundTask: FeedTask,
};
