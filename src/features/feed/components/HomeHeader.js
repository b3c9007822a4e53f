import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { ActionSheet, Header, IconButton } from '../../../components';
import { InboxButton } from '../../notifications/components/InboxButton';
import { useCurrentPlayer } from '../../players/hooks/useCurrentPlayer';
import { usePlayerName } from '../../players/hooks/usePlayerName';
import { useOpenStoryEditor } from '../hooks/useOpenStoryEditor';

// Below this width, the three buttons leave room for the name alone.
const MIN_WIDTH_FOR_GREETING = 360;

export function HomeHeader() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { width } = useWindowDimensions();
  const name = usePlayerName()(useCurrentPlayer(), 'first');
  const openStoryEditor = useOpenStoryEditor();
  const [isMenuVisible, setIsMenuVisible] = useState(false);

  const createActions = [
    {
      label: t('feed.composer.title'),
      icon: 'square-edit-outline',
      onPress: () => navigation.push('PostComposer'),
    },
    { label: t('feed.composer.title_story'), icon: 'progress-clock', onPress: openStoryEditor },
  ];

  return (
    <>
      <Header
        isLarge
        title={width < MIN_WIDTH_FOR_GREETING ? name : t('feed.greeting', { name })}
        actions={
          <>
            <IconButton
              icon="account-search"
              label={t('feed.findPartners')}
              onPress={() => navigation.push('Partners')}
            />
            <InboxButton />
            <IconButton
              icon="plus"
              variant="accent"
              label={t('feed.create')}
              onPress={() => setIsMenuVisible(true)}
            />
          </>
        }
      />
      <ActionSheet
        isVisible={isMenuVisible}
        onClose={() => setIsMenuVisible(false)}
        title={t('feed.createTitle')}
        actions={createActions}
      />
    </>
  );
}
