import { yupResolver } from '@hookform/resolvers/yup';
import { reportSchema } from '@rebond/functions/domain/safety/reports';
import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../../api/AccountProvider';
import { useToast } from '../../../components';
import { sendReport } from '../api/safety';

export function useReportForm({ targetType, targetId, onSent }) {
  const { t } = useTranslation();
  const { firebase } = useAccount();
  const { showToast, showError } = useToast();
  const { control, handleSubmit, reset } = useForm({
    resolver: yupResolver(reportSchema),
    defaultValues: { reason: null, comment: '' },
  });

  const { mutate, isPending } = useMutation({
    mutationFn: (values) => sendReport(firebase, { targetType, targetId, ...values }),
    onSuccess() {
      showToast(t('safety.report.done'));
      reset();
      onSent();
    },
    onError: showError,
  });

  return { control, isSending: isPending, submitReport: handleSubmit((values) => mutate(values)) };
}
