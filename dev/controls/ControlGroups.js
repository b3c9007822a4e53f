import { useSyncExternalStore } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { DevButton } from './DevButton';
import { devColors } from './devColors';

export function ControlGroup({ title, role = 'group', children }) {
  return (
    <View role={role} aria-label={title} style={styles.group}>
      <Text style={styles.title}>{title}</Text>
      <View style={styles.options}>{children}</View>
    </View>
  );
}

function useControlValue(controls, name) {
  return useSyncExternalStore(controls.subscribe, () => controls.getState()[name]);
}

/** Sets the control `name` to one value. `options` maps each label to its value. */
export function SingleChoiceGroup({ controls, name, title, options }) {
  const selectedJson = JSON.stringify(useControlValue(controls, name));
  return (
    <ControlGroup title={title} role="radiogroup">
      {Object.entries(options).map(([label, value]) => {
        const isChecked = JSON.stringify(value) === selectedJson;
        return (
          <DevButton
            key={label}
            role="radio"
            label={label}
            aria-checked={isChecked}
            isHighlighted={isChecked}
            onPress={() => controls.update({ [name]: value })}
          />
        );
      })}
    </ControlGroup>
  );
}

/** Sets the control `name` to an array of values. `options` maps each label to its value. */
export function MultipleChoiceGroup({ controls, name, title, options }) {
  const selectedValues = useControlValue(controls, name);
  return (
    <ControlGroup title={title}>
      {Object.entries(options).map(([label, value]) => {
        const isChecked = selectedValues.includes(value);
        const otherValues = selectedValues.filter((selectedValue) => selectedValue !== value);
        return (
          <DevButton
            key={label}
            role="checkbox"
            label={label}
            aria-checked={isChecked}
            isHighlighted={isChecked}
            onPress={() =>
              controls.update({ [name]: isChecked ? otherValues : [...otherValues, value] })
            }
          />
        );
      })}
    </ControlGroup>
  );
}

const styles = StyleSheet.create({
  group: { gap: 6 },
  title: { fontSize: 13, fontWeight: '600', color: devColors.textSecondary },
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
