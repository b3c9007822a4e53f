import { View } from 'react-native';
import { ListRow } from '../layout/ListRow';
import { Sheet } from './Sheet';
import { MODAL_DISMISS_MS, SHEET_CLOSE_MS } from './useSheetLayers';

export function ActionSheet({ isVisible, onClose, title, actions }) {
  function runAction(action) {
    onClose();
    // An action may present a system picker, which iOS would dismiss together with the sheet.
    setTimeout(() => action.onPress(), SHEET_CLOSE_MS + 2 * MODAL_DISMISS_MS);
  }

  return (
    <Sheet isVisible={isVisible} onClose={onClose} title={title}>
      <View>
        {actions.map((action) => (
          <ListRow
            key={action.label}
            title={action.label}
            icon={action.icon}
            tone={action.isDestructive ? 'danger' : 'default'}
            hasChevron={false}
            onPress={() => runAction(action)}
          />
        ))}
      </View>
    </Sheet>
  );
}
