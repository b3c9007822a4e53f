import { yupResolver } from '@hookform/resolvers/yup';
import { disputeSchema, MAX_DISPUTE_REASON_LENGTH } from '@rebond/functions/domain/matches/schemas';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, Chip, Row, Sheet, TextField } from '../../../../components';
import { useFormField } from '../../../../utils/useFormField';

const SUGGESTED_REASONS = ['wrongScore', 'teamsSwapped', 'unfinished'];

/** `onDispute(reason)` resolves whether the dispute was recorded. */
export function DisputeSheet({ isVisible, onDispute, onClose }) {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({
    resolver: yupResolver(disputeSchema),
    defaultValues: { reason: '' },
  });
  const { onChange, ...reasonField } = useFormField(control, 'reason');

  const sendDispute = handleSubmit(async ({ reason }) => {
    if (await onDispute(reason)) {
      onClose();
    }
  });

  return (
    <Sheet
      isVisible={isVisible}
      title={t('matches.dispute.title')}
      subtitle={t('matches.dispute.subtitle')}
      footer={<Button label={t('matches.dispute.send')} onPress={sendDispute} />}
      onClose={onClose}
    >
      <Row wrap>
        {SUGGESTED_REASONS.map((name) => t(`matches.dispute.reasons.${name}`)).map((reason) => (
          <Chip
            key={reason}
            label={reason}
            isSelected={reason === reasonField.value}
            onPress={() => onChange(reason)}
          />
        ))}
      </Row>
      <TextField
        multiline
        label={t('matches.dispute.reason')}
        placeholder={t('matches.dispute.placeholder')}
        maxLength={MAX_DISPUTE_REASON_LENGTH}
        onChangeText={onChange}
        {...reasonField}
      />
    </Sheet>
  );
}
