import { useNavigation } from '@react-navigation/native';
import { useServices } from '../../../services/ServicesProvider';

/** A story starts in the camera, or in the composer when media cannot be stored. */
export function useOpenStoryEditor() {
  const navigation = useNavigation();
  const { mediaStore } = useServices();
  return () => navigation.push(mediaStore ? 'StoryCamera' : 'PostComposer', { kind: 'story' });
}
