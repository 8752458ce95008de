import { addMinutes } from 'date-fns/addMinutes';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FieldMessage, OptionButton, Text } from '../../../components';
import { useFormatters } from '../../../lib/format';
import { usePlatform } from '../../../platform';
import { getMinutesUntil, MAX_ETA_MIN, suggestEtas } from './counteroffer-options';

type Props = { drivingTimeMin: number; etaMin: number; onChange: (etaMin: number) => void };

export function ArrivalPicker({ drivingTimeMin, etaMin, onChange }: Props) {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const { TimePicker } = usePlatform();
  // The driving time changes as the car moves; the options must not change under a finger.
  const [options] = useState(() => suggestEtas(drivingTimeMin));
  const [pickerTime, setPickerTime] = useState<Date>();
  const [isOutOfRange, setIsOutOfRange] = useState(false);
  const isCustom = !options.includes(etaMin);

  function selectEta(minutes: number) {
    setPickerTime(undefined);
    setIsOutOfRange(minutes > MAX_ETA_MIN);
    if (minutes <= MAX_ETA_MIN) onChange(Math.max(1, minutes));
  }

  return (
    <View style={styles.picker}>
      <Text aria-hidden variant="overline" color="textSecondary">
        {t('driver.counteroffer.arrival')}
      </Text>
      <View role="radiogroup" aria-label={t('driver.counteroffer.arrival')} style={styles.row}>
        {options.map((minutes) => (
          <OptionButton
            key={minutes}
            label={formatDuration(minutes * 60)}
            selected={minutes === etaMin}
            onPress={() => selectEta(minutes)}
          />
        ))}
        <OptionButton
          {...(isCustom
            ? { label: t('common.units.minutes', { minutes: etaMin }) }
            : { icon: 'time-outline', accessibilityLabel: t('driver.counteroffer.pickTime') })}
          selected={isCustom}
          onPress={() => setPickerTime(addMinutes(new Date(), etaMin))}
        />
      </View>
      {isOutOfRange && (
        <FieldMessage
          error={t('driver.counteroffer.arrivalOutOfRange', {
            duration: formatDuration(MAX_ETA_MIN * 60),
          })}
        />
      )}
      {pickerTime && (
        <TimePicker
          title={t('driver.counteroffer.pickTime')}
          initialTime={pickerTime}
          onConfirm={(time) => selectEta(getMinutesUntil(time, new Date()))}
          onDismiss={() => setPickerTime(undefined)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: 8 },
  row: { flexDirection: 'row', gap: 8 },
});
