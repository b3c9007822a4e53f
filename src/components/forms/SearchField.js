import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import { IconButton } from '../controls/IconButton';
import { Icon } from '../layout/Icon';
import { InputBox } from './InputBox';

const MAX_QUERY_LENGTH = 100;

export function SearchField({
  value,
  onChangeText,
  placeholder,
  label = placeholder,
  ...inputProps
}) {
  const { t } = useTranslation();
  return (
    <InputBox
      role="searchbox"
      aria-label={label}
      value={value}
      onChangeText={onChangeText}
      placeholder={placeholder}
      maxLength={MAX_QUERY_LENGTH}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      leading={<Icon name="magnify" color="textSecondary" />}
      trailing={
        Boolean(value) && (
          <IconButton
            icon="close-circle"
            label={t('ui.clearSearch')}
            variant="plain"
            onPress={() => onChangeText('')}
            style={styles.clearButton}
          />
        )
      }
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({ clearButton: { marginHorizontal: -spacing.sm } });
