import { getCalendarDate } from '@rebond/functions/domain/time';
import { useMutation } from '@tanstack/react-query';
import { useAccount } from '../../../api/AccountProvider';
import { useToast } from '../../../components';
import { useServices } from '../../../services/ServicesProvider';
import { exportData } from '../api/account';

export function useExportData() {
  const { firebase } = useAccount();
  const { shareSheet } = useServices();
  const { showError } = useToast();

  const { mutate, isPending } = useMutation({
    mutationFn: async () =>
      shareSheet.shareFile({
        fileName: `rebond-${getCalendarDate(Date.now())}.json`,
        mimeType: 'application/json',
        text: await exportData(firebase),
      }),
    onError: showError,
  });
  return { shareExport: () => mutate(), isExporting: isPending };
}
