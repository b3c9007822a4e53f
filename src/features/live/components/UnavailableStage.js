import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components';
import { CloseButton } from './CloseButton';
import { LiveStage } from './LiveStage';
import { StageMessage } from './StageMessage';

/** `reason` is a key of `live.unavailable`. The action goes back unless another one is given. */
export function UnavailableStage({ reason, actionLabel, onAction }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <LiveStage
      header={<CloseButton />}
      controls={
        <Button
          label={actionLabel ?? t('common.back')}
          onPress={onAction ?? (() => navigation.goBack())}
        />
      }
    >
      <StageMessage
        icon={reason === 'otherHost' ? 'access-point' : 'access-point-off'}
        title={t(`live.unavailable.${reason}.title`)}
        message={t(`live.unavailable.${reason}.message`)}
      />
    </LiveStage>
  );
}
