import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useDialog } from '../overlays/overlayContexts';

/** Asks before the screen is removed while `isDirty`. Returns `allowRemoval`, which disables it. */
export function useDiscardWarning(isDirty) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { confirm } = useDialog();
  // A ref, because navigation can follow allowRemoval() before the next render.
  const isRemovalAllowedRef = useRef(false);

  function confirmDiscard() {
    return confirm({
      title: t('ui.discard.title'),
      message: t('ui.discard.message'),
      confirmLabel: t('ui.discard.confirm'),
      cancelLabel: t('ui.discard.cancel'),
      isDestructive: true,
    });
  }

  usePreventRemove(isDirty, async ({ data }) => {
    if (isRemovalAllowedRef.current || (await confirmDiscard())) {
      navigation.dispatch(data.action);
    }
  });

  return useCallback(() => {
    isRemovalAllowedRef.current = true;
  }, []);
}
