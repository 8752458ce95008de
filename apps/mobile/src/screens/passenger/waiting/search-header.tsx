import type { Order } from '@porukam/api';
import { View } from 'react-native';

import { Countdown, Text, useServerTimeMs } from '../../../components';
import { createThemedStyles, radii } from '../../../theme';

interface SearchHeaderProps {
  order: Order;
  title: string;
  subtitle: string;
}

/** A title beside the time that remains until `order` expires. */
export function SearchHeader({ order, title, subtitle }: SearchHeaderProps) {
  const styles = useStyles();
  return (
    <View style={styles.header}>
      <View style={styles.row}>
        <View style={styles.texts}>
          <Text role="heading" variant="title">
            {title}
          </Text>
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        </View>
        <Countdown until={order.expiresAt} />
      </View>
      <RemainingTimeBar order={order} />
    </View>
  );
}

function RemainingTimeBar({ order }: { order: Order }) {
  const styles = useStyles();
  const expiresAtMs = Date.parse(order.expiresAt);
  const remainingMs = Math.max(0, expiresAtMs - useServerTimeMs());
  const ratio = Math.min(1, remainingMs / (expiresAtMs - Date.parse(order.createdAt)));
  return (
    <View style={styles.track}>
      <View style={[styles.bar, { width: `${ratio * 100}%` }]} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: { gap: 12 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  texts: { flex: 1 },
  track: { height: 4, borderRadius: radii.pill, backgroundColor: colors.outline },
  bar: { height: 4, borderRadius: radii.pill, backgroundColor: colors.accent },
}));
