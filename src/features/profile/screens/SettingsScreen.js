import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button, Header, ListRow, Screen } from '../../../components';
import { APPEARANCE_OPTIONS, LANGUAGE_OPTIONS } from '../../../preferences/PreferencesProvider';
import { PlayerRow } from '../../players/components/PlayerRow';
import { useCurrentPlayer } from '../../players/hooks/useCurrentPlayer';
import { LocationRow } from '../components/LocationRow';
import { PreferenceRow } from '../components/PreferenceRow';
import { RowGroup } from '../components/RowGroup';
import { useSignOut } from '../hooks/useSignOut';

function LinkRow({ routeName, ...rowProps }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      title={t(`profile.settings.links.${routeName}`)}
      onPress={() => navigation.push(routeName)}
      {...rowProps}
    />
  );
}

export function SettingsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const player = useCurrentPlayer();
  const { confirmSignOut, isSigningOut } = useSignOut();

  return (
    <Screen isScrollable header={<Header title={t('profile.settings.title')} />}>
      <RowGroup>
        <PlayerRow
          player={player}
          subtitle={t('profile.edit.title')}
          onPress={() => navigation.push('EditProfile')}
        />
      </RowGroup>
      <RowGroup title={t('profile.settings.sections.preferences')}>
        <LinkRow routeName="NotificationSettings" icon="bell" />
        <PreferenceRow name="appearance" icon="theme-light-dark" values={APPEARANCE_OPTIONS} />
        <PreferenceRow name="language" icon="translate" values={LANGUAGE_OPTIONS} />
        <LocationRow />
      </RowGroup>
      <RowGroup title={t('profile.settings.sections.community')}>
        <LinkRow routeName="Clubs" icon="shield-home" />
        <LinkRow
          routeName={player.isOrganizer ? 'MyTournaments' : 'OrganizerRequest'}
          icon="trophy"
        />
      </RowGroup>
      <RowGroup title={t('profile.settings.sections.privacy')}>
        <LinkRow routeName="BlockedPlayers" icon="account-cancel" />
        <LinkRow routeName="ExportData" icon="download" />
        <LinkRow routeName="Terms" icon="file-document" />
        <LinkRow routeName="PrivacyNotice" icon="shield-lock" />
        <LinkRow routeName="DeleteAccount" icon="delete" tone="danger" />
      </RowGroup>
      <Button
        label={t('profile.settings.signOut')}
        icon="logout"
        variant="secondary"
        isBusy={isSigningOut}
        onPress={confirmSignOut}
      />
    </Screen>
  );
}
