import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';
import { useState } from 'react';
import { DevButton } from '../../controls/DevButton';
import { DevDialog } from '../../controls/DevDialog';

const MODES = {
  date: { label: 'Date', pattern: 'yyyy-MM-dd' },
  time: { label: 'Time', pattern: 'HH:mm' },
};
const DATE_TIME_PATTERN = `${MODES.date.pattern} ${MODES.time.pattern}`;

const formatInput = (date, mode) => format(date, MODES[mode].pattern);

/** Like the native pickers, replaces only the part of `value` that `mode` edits. */
function parseInput(text, mode, value) {
  const parts = {
    date: formatInput(value, 'date'),
    time: formatInput(value, 'time'),
    [mode]: text,
  };
  return parse(`${parts.date} ${parts.time}`, DATE_TIME_PATTERN, value);
}

export function DateTimePicker({
  mode,
  value,
  minimumDate,
  maximumDate,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
}) {
  const [text, setText] = useState(formatInput(value, mode));
  const date = parseInput(text, mode, value);
  // Android's time picker has no bounds.
  const [minimumText, maximumText] = [minimumDate, maximumDate].map((bound) =>
    bound && mode === 'date' ? formatInput(bound, mode) : undefined,
  );
  const canConfirm =
    isValid(date) && text >= (minimumText ?? text) && text <= (maximumText ?? text);

  return (
    <DevDialog
      title="System picker"
      onDismiss={onCancel}
      actions={
        <>
          <DevButton label={cancelLabel} onPress={() => onCancel()} />
          <DevButton
            label={confirmLabel}
            isHighlighted={canConfirm}
            disabled={!canConfirm}
            onPress={() => onConfirm(date)}
          />
        </>
      }
    >
      <input
        className="date-time-input"
        type={mode}
        aria-label={MODES[mode].label}
        value={text}
        min={minimumText}
        max={maximumText}
        onChange={(event) => setText(event.target.value)}
      />
    </DevDialog>
  );
}
