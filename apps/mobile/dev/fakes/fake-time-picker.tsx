import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';
import { useState } from 'react';

import type { TimePickerProps } from '../../src/platform';
import { TimeDialog } from '../../src/platform/time-dialog';
import { useTheme } from '../../src/theme';

const TIME_FORMAT = 'HH:mm';

export function FakeTimePicker({ title, initialTime, onConfirm, onDismiss }: TimePickerProps) {
  const { colors } = useTheme();
  const [text, setText] = useState(() => format(initialTime, TIME_FORMAT));
  const time = parse(text, TIME_FORMAT, initialTime);

  return (
    <TimeDialog
      title={title}
      onConfirm={() => onConfirm(isValid(time) ? time : initialTime)}
      onDismiss={onDismiss}
    >
      <input
        // `type="time"` takes its 12- or 24-hour format from the browser, not from the app.
        type="text"
        size={5}
        maxLength={5}
        aria-label={title}
        value={text}
        onChange={(event) => setText(event.target.value)}
        style={{
          alignSelf: 'center',
          padding: '10px 18px',
          border: 'none',
          borderRadius: 14,
          font: '32px Inter_700Bold, sans-serif',
          textAlign: 'center',
          color: colors.text,
          background: colors.surfaceVariant,
        }}
      />
    </TimeDialog>
  );
}
