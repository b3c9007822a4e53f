import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { ActionSheet, Header, IconButton } from '../../../components';
import { InboxButton } from '../../notifications/components/InboxButton';
import { useCurrentPlayer } from '../../players/hooks/useCurrentPlayer';
import { usePlayerName } from '../../players/hooks/usePlayerName';
import { useOpenStoryEditor } from '../hooks/useOpenStoryEditor';

// The title is the name alone when the greeting does not fit beside the three buttons.
const RESERVED_WIDTH = 192;
const TITLE_CHARACTER_WIDTH = 14;

export function HomeHeader() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { width, fontScale } = useWindowDimensions();
  const name = usePlayerName()(useCurrentPlayer(), 'first');
  const openStoryEditor = useOpenStoryEditor();
  const [isMenuVisible, setIsMenuVisible] = useState(false);

  const greeting = t('feed.greeting', { name });
  const greetingWidth = greeting.length * TITLE_CHARACTER_WIDTH * fontScale;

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
        title={greetingWidth <= width - RESERVED_WIDTH ? greeting : name}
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
