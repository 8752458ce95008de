import { format, isValid, parse } from 'date-fns';
import { useState } from 'react';

import type { TimePickerProps } from '../../src/platform';
import { TimeDialog } from '../../src/platform/time-dialog';
import { useTheme } from '../../src/theme';

const TIME_FORMAT = 'HH:mm';

export function FakeTimePicker({ title, initialTime, onConfirm, onDismiss }: TimePickerProps) {
  const { colors, dark } = useTheme();
  const [text, setText] = useState(() => format(initialTime, TIME_FORMAT));
  const time = parse(text, TIME_FORMAT, initialTime);

  return (
    <TimeDialog
      title={title}
      onConfirm={() => onConfirm(isValid(time) ? time : initialTime)}
      onDismiss={onDismiss}
    >
      <input
        type="time"
        aria-label={title}
        value={text}
        onChange={(event) => setText(event.target.value)}
        style={{
          alignSelf: 'center',
          padding: '10px 18px',
          border: 'none',
          borderRadius: 14,
          font: '32px Inter_700Bold, sans-serif',
          color: colors.text,
          background: colors.surfaceVariant,
          colorScheme: dark ? 'dark' : 'light',
        }}
      />
    </TimeDialog>
  );
}
