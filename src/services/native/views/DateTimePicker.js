import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState } from 'react';
import { Modal, Platform, Pressable, Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  createStyles,
  fontFamilies,
  GUTTER,
  MIN_TOUCH_SIZE,
  radii,
  spacing,
  useTheme,
} from '../../../theme';

export function DateTimePicker(props) {
  return Platform.OS === 'android' ? <PickerDialog {...props} /> : <PickerSheet {...props} />;
}

/** Uses the imperative API, because the component resets the selection on every render. */
function PickerDialog(props) {
  const { mode } = props;
  const handleConfirm = useEffectEvent((_event, date) => props.onConfirm(date));
  const handleCancel = useEffectEvent(() => props.onCancel());
  const getOptions = useEffectEvent(() => ({
    value: props.value,
    minimumDate: props.minimumDate,
    maximumDate: props.maximumDate,
    positiveButton: { label: props.confirmLabel },
    negativeButton: { label: props.cancelLabel },
  }));

  useEffect(() => {
    let isOpen = true;
    // Dismissing the dialog from the cleanup also calls `onDismiss`.
    const onDismiss = () => isOpen && handleCancel();
    DateTimePickerAndroid.open({
      ...getOptions(),
      mode,
      is24Hour: true,
      onValueChange: (event, date) => handleConfirm(event, date),
      onDismiss,
      onError: onDismiss,
    });
    return () => {
      isOpen = false;
      DateTimePickerAndroid.dismiss(mode);
    };
  }, [mode]);

  return null;
}

function PickerSheet({
  mode,
  value,
  minimumDate,
  maximumDate,
  language,
  isDark,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
}) {
  const styles = useStyles();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  // The native picker displays an out-of-range value as the nearest bound without reporting it.
  const [selectedDate, setSelectedDate] = useState(
    () => new Date(Math.min(Math.max(value, minimumDate ?? -Infinity), maximumDate ?? Infinity)),
  );

  return (
    <Modal transparent animationType="fade" onRequestClose={onCancel}>
      <View style={styles.backdrop} onAccessibilityEscape={onCancel}>
        <Pressable style={styles.dismissArea} accessible={false} onPress={onCancel} />
        <View style={[styles.sheet, { paddingBottom: insets.bottom }]}>
          <View style={styles.actions}>
            <SheetAction label={cancelLabel} color={colors.textSecondary} onPress={onCancel} />
            <SheetAction
              label={confirmLabel}
              color={colors.accentText}
              onPress={() => onConfirm(selectedDate)}
            />
          </View>
          <NativeDateTimePicker
            mode={mode}
            display={mode === 'date' ? 'inline' : 'spinner'}
            value={selectedDate}
            minimumDate={minimumDate}
            maximumDate={maximumDate}
            locale={language}
            themeVariant={isDark ? 'dark' : 'light'}
            accentColor={colors.accentText}
            onValueChange={(_event, date) => setSelectedDate(date)}
          />
        </View>
      </View>
    </Modal>
  );
}

function SheetAction({ label, color, onPress }) {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [styles.action, pressed && styles.pressedAction]}
      onPress={onPress}
    >
      <Text style={[styles.actionLabel, { color }]}>{label}</Text>
    </Pressable>
  );
}

const useStyles = createStyles((colors) => ({
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  dismissArea: { flex: 1 },
  sheet: {
    alignItems: 'center',
    backgroundColor: colors.card,
    borderTopLeftRadius: radii.xl,
    borderTopRightRadius: radii.xl,
  },
  actions: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingTop: spacing.sm,
  },
  action: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', paddingHorizontal: GUTTER },
  pressedAction: { opacity: 0.6 },
  actionLabel: { fontFamily: fontFamilies.semiBold, fontSize: 16 },
}));
