import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, ListRow, Sheet } from '../../../components';
import { MODAL_DISMISS_MS, SHEET_CLOSE_MS } from '../../../components/overlays/useSheetLayers';
import { useCurrentPlayer } from '../../players/hooks/useCurrentPlayer';
import { BlockSheet } from './BlockSheet';
import { ReportSheet } from './ReportSheet';

/**
 * The caller's `actions`, then Report and Block. `onClose` is called once the report or the block
 * is sent or abandoned, so a story that pauses while `isVisible` stays paused throughout.
 */
export function SafetyMenu({
  isVisible,
  onClose,
  targetType,
  targetId,
  blockableUserId,
  actions = [],
}) {
  const { t } = useTranslation();
  const currentPlayer = useCurrentPlayer();
  const [step, setStep] = useState('menu');
  const canBlock = Boolean(blockableUserId) && blockableUserId !== currentPlayer.id;

  function closeMenu() {
    setStep('menu');
    onClose();
  }

  function runAction(action) {
    onClose();
    // An action may present the share sheet, which iOS would dismiss together with this one.
    setTimeout(action.onPress, SHEET_CLOSE_MS + 2 * MODAL_DISMISS_MS);
  }

  return (
    <>
      <Sheet isVisible={isVisible && step === 'menu'} onClose={closeMenu} title={t('common.more')}>
        <Column gap={0}>
          {actions.map((action) => (
            <ListRow
              key={action.label}
              title={action.label}
              icon={action.icon}
              hasChevron={false}
              tone={action.isDestructive ? 'danger' : 'default'}
              onPress={() => runAction(action)}
            />
          ))}
          <ListRow
            title={t(`safety.report.targets.${targetType}`)}
            icon="flag-outline"
            tone="danger"
            onPress={() => setStep('report')}
          />
          {canBlock && (
            <ListRow
              title={t('safety.block.action')}
              icon="cancel"
              tone="danger"
              onPress={() => setStep('block')}
            />
          )}
        </Column>
      </Sheet>
      <ReportSheet
        key={targetId}
        isVisible={isVisible && step === 'report'}
        onClose={closeMenu}
        targetType={targetType}
        targetId={targetId}
      />
      {canBlock && (
        <BlockSheet
          isVisible={isVisible && step === 'block'}
          onClose={closeMenu}
          userId={blockableUserId}
        />
      )}
    </>
  );
}
