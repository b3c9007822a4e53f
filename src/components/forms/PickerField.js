import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import { joinLabels } from '../controls/joinLabels';
import { Touchable } from '../controls/Touchable';
import { Icon } from '../layout/Icon';
import { Text } from '../layout/Text';
import { Field } from './Field';
import { useInputBoxStyle } from './useInputBoxStyle';

export function PickerField({
  label,
  valueText,
  placeholder,
  icon,
  onPress,
  error,
  hint,
  disabled,
  style,
}) {
  const { t } = useTranslation();
  const boxStyle = useInputBoxStyle({ hasError: Boolean(error) });

  function handlePress() {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <Field label={label} error={error} hint={hint} style={style}>
      <Touchable
        label={joinLabels(label, valueText)}
        onPress={handlePress}
        disabled={disabled}
        style={boxStyle}
      >
        {Boolean(icon) && <Icon name={icon} size={20} color="textSecondary" />}
        <Text color={valueText ? 'text' : 'textSecondary'} numberOfLines={2} style={styles.value}>
          {valueText || placeholder || t('ui.select')}
        </Text>
        <Icon name="chevron-down" size={20} color="textSecondary" />
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({ value: { flex: 1, paddingVertical: spacing.xs } });
