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

/** `options` maps each label to its value. */
function Choices({ role, options, isChecked, onSelect }) {
  return Object.entries(options).map(([label, value]) => (
    <DevButton
      key={label}
      role={role}
      label={label}
      aria-checked={isChecked(value)}
      isHighlighted={isChecked(value)}
      onPress={() => onSelect(value)}
    />
  ));
}

/** Sets the control `name` to one value of `options`. */
export function SingleChoiceGroup({ controls, name, title, options }) {
  const selectedJson = JSON.stringify(useControlValue(controls, name));
  return (
    <ControlGroup title={title} role="radiogroup">
      <Choices
        role="radio"
        options={options}
        isChecked={(value) => JSON.stringify(value) === selectedJson}
        onSelect={(value) => controls.update({ [name]: value })}
      />
    </ControlGroup>
  );
}

/** Sets the control `name` to an array of values of `options`. */
export function MultipleChoiceGroup({ controls, name, title, options }) {
  const selectedValues = useControlValue(controls, name);
  const isChecked = (value) => selectedValues.includes(value);

  function toggleValue(value) {
    const otherValues = selectedValues.filter((selectedValue) => selectedValue !== value);
    controls.update({ [name]: isChecked(value) ? otherValues : [...otherValues, value] });
  }

  return (
    <ControlGroup title={title}>
      <Choices role="checkbox" options={options} isChecked={isChecked} onSelect={toggleValue} />
    </ControlGroup>
  );
}

const styles = StyleSheet.create({
  group: { gap: 6 },
  title: { fontSize: 13, fontWeight: '600', color: devColors.textSecondary },
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
