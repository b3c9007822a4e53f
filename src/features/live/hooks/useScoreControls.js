import { addPoint, endBroadcast, undoPoint } from '@rebond/functions/domain/live/broadcast';
import { useTranslation } from 'react-i18next';
import { useDialog, useToast } from '../../../components';
import { useServices } from '../../../services/ServicesProvider';
import { useBroadcasts } from './useBroadcasts';

/** The host's actions. Each changes the phone's copy, which `useBroadcastSync` then sends. */
export function useScoreControls(broadcastId) {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const { confirm } = useDialog();
  const { showError } = useToast();
  const { updateBroadcast } = useBroadcasts({ subscribed: false });
  const applyChange = (getNext) => updateBroadcast(broadcastId, getNext).catch(showError);

  return {
    scorePoint(team) {
      applyChange((broadcast) => addPoint(broadcast, team));
      haptics.play('impact');
    },
    undoLastPoint() {
      applyChange(undoPoint);
      haptics.play('selection');
    },
    async confirmEnd() {
      const isConfirmed = await confirm({
        title: t('live.end.title'),
        message: t('live.end.message'),
        confirmLabel: t('live.end.confirm'),
        cancelLabel: t('live.end.cancel'),
        isDestructive: true,
      });
      if (isConfirmed) {
        await applyChange(endBroadcast);
      }
    },
  };
}
