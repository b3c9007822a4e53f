import { useNavigation, useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Header, IconButton, Screen, UnderlineTabs } from '../../../components';
import { MatchHistory } from '../../history/components/MatchHistory';
import { UpcomingMatches } from '../components/UpcomingMatches';

const TABS = ['upcoming', 'history'];

export function MatchesScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const tab = useRoute().params?.tab === 'history' ? 'history' : 'upcoming';
  const actions = (
    <>
      <IconButton
        icon="account-search"
        label={t('matches.findPartners')}
        onPress={() => navigation.push('Partners')}
      />
      <IconButton
        icon="plus"
        variant="accent"
        label={t('matches.create')}
        onPress={() => navigation.push('MatchEditor')}
      />
    </>
  );

  return (
    <Screen hasTabBar header={<Header isLarge title={t('tabs.Matches')} actions={actions} />}>
      <UnderlineTabs
        options={TABS.map((value) => ({ value, label: t(`matches.tabs.${value}`) }))}
        value={tab}
        onChange={(value) => navigation.setParams({ tab: value })}
      />
      {tab === 'history' ? <MatchHistory /> : <UpcomingMatches />}
    </Screen>
  );
}
