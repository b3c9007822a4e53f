import { useNavigation, useRoute } from '@react-navigation/native';
import { MAX_MANAGER_COUNT } from '@rebond/functions/domain/clubs/club';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, Header, Notice, Screen, SectionLabel, useDialog } from '../../../components';
import { PlayerRow } from '../../players/components/PlayerRow';
import { useCurrentPlayer } from '../../players/hooks/useCurrentPlayer';
import { usePlayerName } from '../../players/hooks/usePlayerName';
import { usePlayer } from '../../players/hooks/usePlayers';
import { RowGroup } from '../../profile/components/RowGroup';
import { FactList } from '../../safety/components/FactList';
import { AddManagerSheet } from '../components/AddManagerSheet';
import { ClubGate } from '../components/ClubGate';
import { useClubCommand } from '../hooks/useClubMutation';

const RIGHT_ICONS = {
  edit: 'pencil',
  publish: 'bullhorn',
  tournaments: 'trophy',
  managers: 'shield-account',
};

function ManagerRow({ club, userId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { confirm } = useDialog();
  const player = usePlayer(userId);
  const name = usePlayerName()(player);
  const isSelf = userId === useCurrentPlayer().id;
  const texts = t(isSelf ? 'clubs.managers.leave' : 'clubs.managers.remove', {
    name,
    returnObjects: true,
  });
  const { mutate, isPending } = useClubCommand('removeManager', {
    successMessage: texts.done,
    onSuccess: () => isSelf && navigation.popTo('Club', { clubId: club.id }),
  });

  async function confirmRemoval() {
    const { title, message, action } = texts;
    if (await confirm({ title, message, confirmLabel: action, isDestructive: true })) {
      mutate({ clubId: club.id, userId });
    }
  }

  return (
    <PlayerRow
      player={player}
      subtitle={isSelf ? t('common.you') : (player.region ?? '')}
      trailing={
        club.managerIds.length > 1 && (
          <Button
            label={texts.action}
            accessibilityLabel={texts.label}
            variant="secondary"
            size="small"
            isBusy={isPending}
            onPress={confirmRemoval}
          />
        )
      }
    />
  );
}

function ManagerList({ club }) {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  return (
    <Screen
      isScrollable
      header={<Header title={t('clubs.managers.title')} subtitle={club.name} />}
      footer={
        <Button
          label={t('clubs.managers.add')}
          icon="account-plus"
          onPress={() => setIsSheetVisible(true)}
        />
      }
    >
      <SectionLabel
        title={t('clubs.managers.team')}
        trailing={`${club.managerIds.length} / ${MAX_MANAGER_COUNT}`}
      />
      <RowGroup>
        {club.managerIds.map((userId) => (
          <ManagerRow key={userId} club={club} userId={userId} />
        ))}
      </RowGroup>
      {club.managerIds.length === 1 && <Notice message={t('errors.lastManager')} />}
      <SectionLabel title={t('clubs.managers.rightsTitle')} />
      <Card>
        <FactList textKey="clubs.managers.rights" icons={RIGHT_ICONS} iconColor="accentText" />
      </Card>
      <AddManagerSheet
        club={club}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </Screen>
  );
}

export function ClubManagersScreen() {
  const { t } = useTranslation();
  const { clubId } = useRoute().params;
  return (
    <ClubGate requiresManager clubId={clubId} title={t('clubs.managers.title')} skeleton="rows">
      {(club) => <ManagerList club={club} />}
    </ClubGate>
  );
}
