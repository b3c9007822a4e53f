import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button, Column, Header, Screen, useDiscardWarning, useToast } from '../../../components';
import { spacing } from '../../../theme';
import {
  DisplayNameField,
  HomeClubField,
  LevelField,
  RegionField,
  SideField,
} from '../../players/components/ProfileFields';
import { AvatarEditor } from '../components/AvatarEditor';
import { useProfileForm } from '../hooks/useProfileForm';

export function EditProfileScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showToast } = useToast();
  const { form, saveMutation } = useProfileForm();
  const { control, formState, handleSubmit } = form;
  const allowRemoval = useDiscardWarning(formState.isDirty);

  function closeEditor() {
    showToast(t('profile.edit.saved'));
    allowRemoval();
    navigation.goBack();
  }

  return (
    <Screen
      isScrollable
      header={<Header title={t('profile.edit.title')} />}
      footer={
        <Button
          label={t('common.save')}
          isBusy={saveMutation.isPending}
          onPress={handleSubmit((profile) =>
            saveMutation.mutate(profile, { onSuccess: closeEditor }),
          )}
        />
      }
    >
      <Column gap={spacing.lg}>
        <AvatarEditor />
        <DisplayNameField control={control} />
        <LevelField control={control} />
        <SideField control={control} />
        <RegionField control={control} />
        <HomeClubField control={control} />
      </Column>
    </Screen>
  );
}
