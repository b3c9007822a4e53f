import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useErrorMessage } from '../../../api/useErrorMessage';
import {
  Button,
  Column,
  Header,
  Notice,
  Row,
  Screen,
  StepDots,
  Text,
  useDiscardWarning,
  useToast,
} from '../../../components';
import { spacing } from '../../../theme';
import { useHardwareBack } from '../../../utils/useHardwareBack';
import { useTournamentForm } from '../hooks/useTournamentForm';
import { DatesStep } from './DatesStep';
import { FormatStep } from './FormatStep';
import { RegistrationStep } from './RegistrationStep';
import { VenueStep } from './VenueStep';

const STEPS = [
  {
    name: 'format',
    Content: FormatStep,
    fieldNames: ['name', 'type', 'category', 'level', 'gender'],
  },
  { name: 'dates', Content: DatesStep, fieldNames: ['startDate', 'endDate', 'startTime'] },
  {
    name: 'venue',
    Content: VenueStep,
    fieldNames: ['venueText', 'city', 'region', 'lat', 'lng', 'surface'],
  },
  {
    name: 'registration',
    Content: RegistrationStep,
    fieldNames: ['federation', 'registrationInfo', 'registrationUrl'],
  },
];

export function TournamentForm({ title, publishers, ...formOptions }) {
  const { isEditing, unsentPublication } = formOptions;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showToast } = useToast();
  const getErrorMessage = useErrorMessage();
  const { form, saveMutation } = useTournamentForm(formOptions);
  const allowRemoval = useDiscardWarning(form.formState.isDirty || Boolean(unsentPublication));
  const [stepIndex, setStepIndex] = useState(0);
  const { name, fieldNames, Content } = STEPS[stepIndex];
  const isLastStep = stepIndex === STEPS.length - 1;
  const openPreviousStep = stepIndex === 0 ? null : () => setStepIndex(stepIndex - 1);
  // The field's own error may be scrolled out of view.
  const invalidName = fieldNames.find((fieldName) => form.formState.errors[fieldName]);
  useHardwareBack(openPreviousStep);

  async function openNextStep() {
    if (await form.trigger(fieldNames)) {
      setStepIndex(stepIndex + 1);
    }
  }

  function closeForm(tournamentId) {
    allowRemoval();
    showToast(t(isEditing ? 'tournamentEditor.saved' : 'tournamentEditor.published'));
    if (isEditing) {
      navigation.goBack();
    } else {
      navigation.replace('TournamentDetail', { tournamentId });
    }
  }

  const saveTournament = form.handleSubmit(
    () => saveMutation.mutate(undefined, { onSuccess: closeForm }),
    (errors) => setStepIndex(STEPS.findIndex((step) => step.fieldNames.some((key) => errors[key]))),
  );

  const footer = (
    <>
      {saveMutation.error && <Notice tone="error" title={getErrorMessage(saveMutation.error)} />}
      {Boolean(invalidName) && (
        <Text variant="bodySmall" color="error" align="center">
          {t('tournamentEditor.invalidField', {
            label: t(`tournamentEditor.fields.${invalidName}`),
          })}
        </Text>
      )}
      <Row>
        {!isLastStep && (
          <Button
            label={t('common.continue')}
            variant={isEditing ? 'secondary' : 'primary'}
            style={styles.button}
            onPress={openNextStep}
          />
        )}
        {(isLastStep || isEditing) && (
          <Button
            label={t(isEditing ? 'common.save' : 'tournamentEditor.publish')}
            isBusy={saveMutation.isPending}
            style={styles.button}
            onPress={saveTournament}
          />
        )}
      </Row>
    </>
  );

  return (
    <Screen
      key={name}
      isScrollable
      header={
        <Header
          title={title}
          backIcon={stepIndex === 0 ? 'close' : 'chevron-left'}
          onBack={openPreviousStep}
          actions={<StepDots count={STEPS.length} index={stepIndex} />}
        />
      }
      footer={footer}
    >
      <Column gap={spacing.xs} style={styles.heading}>
        <Text variant="largeTitle" role="heading">
          {t(`tournamentEditor.steps.${name}.title`)}
        </Text>
        <Text color="textSecondary">{t(`tournamentEditor.steps.${name}.message`)}</Text>
      </Column>
      <Column gap={spacing.lg}>
        {Boolean(unsentPublication) && stepIndex === 0 && (
          <Notice tone="accent" icon="history" message={t('tournamentEditor.resumed')} />
        )}
        <FormProvider {...form}>
          <Content publishers={isEditing ? [] : publishers} />
        </FormProvider>
        {isEditing && ['dates', 'venue'].includes(name) && (
          <Notice icon="bell-ring-outline" message={t('tournamentEditor.changeNotice')} />
        )}
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({ heading: { paddingBottom: spacing.sm }, button: { flex: 1 } });
