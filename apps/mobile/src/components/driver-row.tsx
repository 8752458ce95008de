import type { DriverSummary } from '@porukam/api';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../lib/format';
import { Avatar } from './avatar';
import { RatingLabel } from './rating';
import { Text } from './text';

/** A driver's name, rating and car. */
export function DriverRow({ driver, right }: { driver: DriverSummary; right?: ReactNode }) {
  const { formatCar, formatPersonName } = useFormatters();
  return (
    <View style={styles.row}>
      <Avatar name={driver.name} />
      <View style={styles.texts}>
        <View style={styles.nameRow}>
          <Text variant="bodyStrong" numberOfLines={1} style={styles.name}>
            {formatPersonName(driver.name)}
          </Text>
          <RatingLabel rating={driver.rating} />
        </View>
        <Text variant="caption" color="textSecondary" numberOfLines={2}>
          {formatCar(driver)}
        </Text>
      </View>
      {right}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  texts: { flexGrow: 1, flexShrink: 1 },
  nameRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8 },
  name: { flexShrink: 1 },
});
