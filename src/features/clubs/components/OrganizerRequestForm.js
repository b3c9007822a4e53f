import {
  MAX_ORGANIZATION_LENGTH,
  MAX_REQUEST_MESSAGE_LENGTH,
} from '@rebond/functions/domain/clubs/organizerRequest';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  Column,
  Header,
  Notice,
  Screen,
  Text,
  useDiscardWarning,
} from '../../../components';
import { spacing } from '../../../theme';
import { FactList } from '../../safety/components/FactList';
import { useClubCommand } from '../hooks/useClubMutation';
import { useOrganizerRequestForm } from '../hooks/useOrganizerRequest';
import { FormTextField } from './FormTextField';

const BENEFIT_ICONS = { listing: 'map-marker', reminders: 'bell-ring', free: 'check-decagram' };

export function OrganizerRequestForm({ declinedRequest }) {
  const { t } = useTranslation();
  const { control, formState, handleSubmit } = useOrganizerRequestForm(declinedRequest);
  const { mutate, isPending } = useClubCommand('requestOrganizerRole', {
    successMessage: t('clubs.organizer.sent'),
  });
  useDiscardWarning(formState.isDirty);

  return (
    <Screen
      isScrollable
      header={<Header title={t('clubs.organizer.title')} />}
      footer={
        <Button
          label={t('clubs.organizer.send')}
          isBusy={isPending}
          onPress={handleSubmit((values) => mutate(values))}
        />
      }
    >
      <Column gap={spacing.lg}>
        {declinedRequest ? (
          <Notice
            title={t('clubs.organizer.declinedTitle')}
            message={t('clubs.organizer.declinedMessage')}
          />
        ) : (
          <Card tone="accent">
            <Column gap={spacing.md}>
              <Text variant="heading">{t('clubs.organizer.heading')}</Text>
              <FactList
                textKey="clubs.organizer.benefits"
                icons={BENEFIT_ICONS}
                iconColor="accentText"
              />
            </Column>
          </Card>
        )}
        <FormTextField
          control={control}
          name="organization"
          label={t('clubs.organizer.organization')}
          placeholder={t('clubs.organizer.organizationPlaceholder')}
          maxLength={MAX_ORGANIZATION_LENGTH}
        />
        <FormTextField
          multiline
          control={control}
          name="message"
          label={t('clubs.organizer.message')}
          placeholder={t('clubs.organizer.messagePlaceholder')}
          maxLength={MAX_REQUEST_MESSAGE_LENGTH}
        />
      </Column>
    </Screen>
  );
}
