import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorMessage } from '../../../api/useErrorMessage';
import { Button, Column, Header, Notice, Screen, StepDots, Text } from '../../../components';
import { spacing } from '../../../theme';
import { useHardwareBack } from '../../../utils/useHardwareBack';
import { ONBOARDING_STEPS } from '../components/onboardingSteps';
import { useEndSession } from '../hooks/useEndSession';
import { useOnboarding } from '../hooks/useOnboarding';

function SaveButtons({ saveMutation }) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const { mutate, error, variables, isPending, isSuccess } = saveMutation;
  const getButtonProps = (shouldRequestLocation) => ({
    disabled: isPending || isSuccess,
    isBusy: (isPending || isSuccess) && variables.shouldRequestLocation === shouldRequestLocation,
    onPress: () => mutate({ shouldRequestLocation }),
  });

  return (
    <>
      {error && <Notice tone="error" title={getErrorMessage(error)} />}
      <Button
        label={t('auth.onboarding.useLocation')}
        icon="crosshairs-gps"
        {...getButtonProps(true)}
      />
      <Button
        label={t('auth.onboarding.skipLocation')}
        variant="ghost"
        {...getButtonProps(false)}
      />
    </>
  );
}

export function OnboardingScreen() {
  const { t } = useTranslation();
  const { form, saveMutation } = useOnboarding();
  const endSession = useEndSession();
  const [stepIndex, setStepIndex] = useState(0);
  const { name, fieldNames, Content } = ONBOARDING_STEPS[stepIndex];

  const openPreviousStep = stepIndex > 0 ? () => setStepIndex(stepIndex - 1) : undefined;
  useHardwareBack(openPreviousStep);

  async function openNextStep() {
    if (await form.trigger(fieldNames)) {
      setStepIndex(stepIndex + 1);
    }
  }

  return (
    <Screen
      key={name}
      isScrollable
      header={
        <Header
          onBack={openPreviousStep ?? (() => endSession())}
          actions={<StepDots count={ONBOARDING_STEPS.length} index={stepIndex} />}
        />
      }
      footer={
        stepIndex === ONBOARDING_STEPS.length - 1 ? (
          <SaveButtons saveMutation={saveMutation} />
        ) : (
          <Button label={t('common.continue')} onPress={openNextStep} />
        )
      }
    >
      <Column gap={spacing.xs}>
        <Text variant="largeTitle" role="heading">
          {t(`auth.onboarding.${name}.title`)}
        </Text>
        <Text color="textSecondary">{t(`auth.onboarding.${name}.message`)}</Text>
      </Column>
      <Content control={form.control} />
    </Screen>
  );
}
