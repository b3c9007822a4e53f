import { useContext, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Sheet } from '../../../components';
import { OverlayStateContext } from '../../../components/overlays/overlayContexts';
import { useCurrentPlayer } from '../../players/hooks/useCurrentPlayer';
import { useUnseenValidation } from '../hooks/useUnseenValidation';
import { ValidationResult } from './ValidationResult';

/** Announces each validation of the signed-in player's matches once, over any screen. */
export function ValidationSheet() {
  const { t } = useTranslation();
  const { id: userId } = useCurrentPlayer();
  const { layers, dialog } = useContext(OverlayStateContext);
  const { changes, unseenCount, markSeen } = useUnseenValidation();
  const [openedChangeId, setOpenedChangeId] = useState(null);
  const ownChange = changes.find((change) => change.userId === userId);
  const isOpen = ownChange?.id === openedChangeId;

  // It waits for other sheets to close, since iOS cannot present two unrelated modals.
  if (ownChange && !isOpen && layers.length === 0 && !dialog) {
    setOpenedChangeId(ownChange.id);
  }

  return (
    <Sheet
      isVisible={isOpen}
      title={t('ranking.validation.title')}
      subtitle={
        unseenCount > 1
          ? t('ranking.validation.more', { venue: ownChange?.venueText, count: unseenCount - 1 })
          : ownChange?.venueText
      }
      footer={<Button label={t('common.done')} onPress={markSeen} />}
      onClose={markSeen}
    >
      {isOpen && <ValidationResult ownChange={ownChange} changes={changes} />}
    </Sheet>
  );
}
