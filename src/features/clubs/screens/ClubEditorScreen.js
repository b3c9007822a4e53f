import { useNavigation, useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Column,
  Header,
  ListRow,
  Notice,
  Screen,
  useDiscardWarning,
} from '../../../components';
import { useServices } from '../../../services/ServicesProvider';
import { spacing } from '../../../theme';
import { ClubFields } from '../components/ClubFields';
import { ClubGate } from '../components/ClubGate';
import { ClubImageFields } from '../components/ClubImageFields';
import { useClubForm } from '../hooks/useClubForm';

function ClubForm({ club, title }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { mediaStore } = useServices();
  const { form, saveMutation } = useClubForm(club);
  const allowRemoval = useDiscardWarning(form.formState.isDirty);

  function closeEditor(clubId) {
    allowRemoval();
    if (club) {
      navigation.goBack();
    } else {
      navigation.replace('Club', { clubId });
    }
  }

  return (
    <Screen
      isScrollable
      header={<Header title={title} />}
      footer={
        <Button
          label={t(club ? 'common.save' : 'clubs.editor.create')}
          isBusy={saveMutation.isPending}
          onPress={form.handleSubmit((values) =>
            saveMutation.mutate(values, { onSuccess: closeEditor }),
          )}
        />
      }
    >
      <Column gap={spacing.lg}>
        {!club && (
          <Notice tone="accent" icon="shield-account" message={t('clubs.editor.introduction')} />
        )}
        {Boolean(club && mediaStore) && <ClubImageFields club={club} />}
        <ClubFields control={form.control} isVerified={club?.isVerified} />
        {Boolean(club) && (
          <ListRow
            icon="shield-account"
            title={t('clubs.managers.title')}
            trailing={String(club.managerIds.length)}
            onPress={() => navigation.push('ClubManagers', { clubId: club.id })}
          />
        )}
      </Column>
    </Screen>
  );
}

export function ClubEditorScreen() {
  const { t } = useTranslation();
  const clubId = useRoute().params?.clubId;
  if (!clubId) {
    return <ClubForm title={t('clubs.editor.createTitle')} />;
  }
  const title = t('clubs.editor.editTitle');
  return (
    <ClubGate requiresManager clubId={clubId} title={title} skeleton="detail">
      {(club) => <ClubForm club={club} title={title} />}
    </ClubGate>
  );
}
