import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { useTheme } from '../../theme';
import type { TimePickerProps } from '../platform';
import { TimeDialog } from '../time-dialog';

function AndroidTimePicker(props: TimePickerProps) {
  // The dialog reopens whenever one of its props changes, so it keeps those of the first render.
  const [dialog] = useState(() => (
    <DateTimePicker
      mode="time"
      is24Hour
      value={props.initialTime}
      onValueChange={(_event, time) => props.onConfirm(time)}
      onDismiss={props.onDismiss}
    />
  ));
  return dialog;
}

function IosTimePicker({ title, initialTime, onConfirm, onDismiss }: TimePickerProps) {
  const { i18n } = useTranslation();
  const { dark } = useTheme();
  const [time, setTime] = useState(initialTime);

  return (
    <TimeDialog title={title} onConfirm={() => onConfirm(time)} onDismiss={onDismiss}>
      <DateTimePicker
        mode="time"
        display="spinner"
        locale={i18n.language}
        themeVariant={dark ? 'dark' : 'light'}
        value={time}
        onValueChange={(_event, nextTime) => setTime(nextTime)}
        style={{ alignSelf: 'center' }}
      />
    </TimeDialog>
  );
}

export const NativeTimePicker = Platform.OS === 'android' ? AndroidTimePicker : IosTimePicker;
