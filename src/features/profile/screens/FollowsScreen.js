import { useRoute } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Header, Screen, UnderlineTabs } from '../../../components';
import { FollowList } from '../components/FollowList';
import { PlayerGate } from '../components/PlayerGate';

const LIST_NAMES = ['followers', 'following'];

export function FollowsScreen() {
  const { t } = useTranslation();
  const { userId, tab } = useRoute().params ?? {};
  const [listName, setListName] = useState(LIST_NAMES.includes(tab) ? tab : LIST_NAMES[0]);
  const options = LIST_NAMES.map((value) => ({ value, label: t(`profile.follows.${value}.tab`) }));

  return (
    <PlayerGate userId={userId} skeleton="rows">
      {(player) => (
        <Screen header={<Header title={player.displayName} />}>
          <UnderlineTabs options={options} value={listName} onChange={setListName} />
          <FollowList key={listName} player={player} listName={listName} />
        </Screen>
      )}
    </PlayerGate>
  );
}
