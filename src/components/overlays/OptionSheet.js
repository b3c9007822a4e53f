import { View } from 'react-native';
import { createStyles, radii, spacing } from '../../theme';
import { joinLabels } from '../controls/joinLabels';
import { RadioMark } from '../controls/RadioMark';
import { Touchable } from '../controls/Touchable';
import { TitleBlock } from '../layout/TitleBlock';
import { Sheet } from './Sheet';

export function OptionSheet({ isVisible, onClose, title, options, value, onSelect }) {
  const styles = useStyles();

  function selectValue(optionValue) {
    onSelect(optionValue);
    onClose();
  }

  return (
    <Sheet isVisible={isVisible} onClose={onClose} title={title}>
      <View role="radiogroup" aria-label={title}>
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={String(option.value)}
              role="radio"
              label={joinLabels(option.label, option.description)}
              aria-checked={isSelected}
              onPress={() => selectValue(option.value)}
              style={[styles.option, isSelected && styles.selected]}
            >
              <TitleBlock title={option.label} subtitle={option.description} />
              <RadioMark isSelected={isSelected} />
            </Touchable>
          );
        })}
      </View>
    </Sheet>
  );
}

const useStyles = createStyles((colors) => ({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 52,
    marginHorizontal: -spacing.sm,
    paddingVertical: spacing.sm,
    paddingLeft: spacing.sm,
    paddingRight: 18,
    borderRadius: radii.md,
  },
  selected: { backgroundColor: colors.accentTint },
}));
