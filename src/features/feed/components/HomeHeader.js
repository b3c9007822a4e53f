import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Header, IconButton } from '../../../components';
import { useCurrentPlayer } from '../../players/hooks/useCurrentPlayer';

export function HomeHeader() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [firstName] = useCurrentPlayer().displayName.split(' ');

  return (
    <Header
      isLarge
      title={t('feed.greeting', { name: firstName })}
      actions={
        <>
          <IconButton
            icon="account-search"
            label={t('feed.findPartners')}
            onPress={() => navigation.push('Partners')}
          />
          <IconButton
            icon="plus"
            variant="accent"
            label={t('feed.create')}
            onPress={() => navigation.push('PostComposer')}
          />
        </>
      }
    />
  );
}
