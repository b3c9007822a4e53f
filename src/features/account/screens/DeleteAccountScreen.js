import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button, Card, Header, Screen, SectionLabel } from '../../../components';
import { FactList } from '../../safety/components/FactList';
import { Introduction } from '../components/Introduction';
import { SoleManagedClubs } from '../components/SoleManagedClubs';
import { useDeleteAccount } from '../hooks/useDeleteAccount';

const REMOVED_ICONS = {
  profile: 'account',
  posts: 'image-multiple',
  follows: 'account-group',
  schedule: 'calendar',
  matches: 'tennis',
};
const KEPT_ICONS = { matches: 'scoreboard', points: 'podium', clubs: 'shield-home' };

export function DeleteAccountScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { confirmDeletion, isDeleting } = useDeleteAccount();

  return (
    <Screen
      isScrollable
      header={<Header title={t('account.delete.title')} />}
      footer={
        <Button
          label={t('account.delete.action')}
          variant="danger"
          isBusy={isDeleting}
          onPress={confirmDeletion}
        />
      }
    >
      <Introduction
        icon="delete"
        tone="error"
        title={t('account.delete.heading')}
        message={t('account.delete.intro')}
      />
      <SoleManagedClubs />
      <SectionLabel title={t('account.delete.removedTitle')} />
      <Card>
        <FactList textKey="account.delete.removed" icons={REMOVED_ICONS} iconColor="error" />
      </Card>
      <SectionLabel title={t('account.delete.keptTitle')} />
      <Card>
        <FactList textKey="account.delete.kept" icons={KEPT_ICONS} iconColor="success" />
      </Card>
      <Button
        label={t('account.delete.export')}
        icon="download"
        variant="secondary"
        onPress={() => navigation.push('ExportData')}
      />
    </Screen>
  );
}
