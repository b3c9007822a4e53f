import { MAX_REPORT_COMMENT_LENGTH, REPORT_REASONS } from '@rebond/functions/domain/safety/reports';
import { useTranslation } from 'react-i18next';
import { Button, ChoiceCard, Column, Sheet, TextField } from '../../../components';
import { useFormField } from '../../../utils/useFormField';
import { useReportForm } from '../hooks/useReportForm';

export function ReportSheet({ isVisible, onClose, targetType, targetId }) {
  const { t } = useTranslation();
  const { control, isSending, submitReport } = useReportForm({
    targetType,
    targetId,
    onSent: onClose,
  });
  const reason = useFormField(control, 'reason');
  const { onChange: setComment, ...comment } = useFormField(control, 'comment');
  const isCommentRequired = reason.value === 'other';

  return (
    <Sheet
      isVisible={isVisible}
      onClose={onClose}
      title={t(`safety.report.targets.${targetType}`)}
      subtitle={t('safety.report.subtitle')}
      footer={
        <Button
          label={t('safety.report.send')}
          disabled={!reason.value}
          isBusy={isSending}
          onPress={submitReport}
        />
      }
    >
      <Column role="radiogroup" aria-label={t('safety.report.reason')}>
        {REPORT_REASONS.map((value) => (
          <ChoiceCard
            key={value}
            title={t(`safety.report.reasons.${value}`)}
            isSelected={value === reason.value}
            onPress={() => reason.onChange(value)}
          />
        ))}
      </Column>
      {/* Remounting focuses the field, which a small screen would otherwise hide. */}
      <TextField
        key={String(isCommentRequired)}
        autoFocus={isCommentRequired}
        multiline
        label={t(isCommentRequired ? 'safety.report.comment' : 'safety.report.optional')}
        placeholder={t('safety.report.placeholder')}
        maxLength={MAX_REPORT_COMMENT_LENGTH}
        onChangeText={setComment}
        {...comment}
      />
    </Sheet>
  );
}
