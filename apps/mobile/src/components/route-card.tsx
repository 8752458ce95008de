import type { Place, Quote } from '@porukam/api';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatPlace } from '../lib/format';
import { createThemedStyles, MIN_TOUCH_SIZE } from '../theme';
import { Badge } from './badge';
import { Text } from './text';
import { Touchable } from './touchable';

export type RoutePoint = 'pickup' | 'dropoff';

/** The list symbol of a point: a blue dot for the pickup, a red square for the dropoff. */
export function RoutePointMark({ point }: { point: RoutePoint }) {
  const styles = useStyles();
  return <View style={[styles.mark, styles[point]]} />;
}

interface RouteCardProps {
  pickup: Pick<Place, 'label'>;
  dropoff: Pick<Place, 'label'>;
  pickupRight?: ReactNode;
  dropoffRight?: ReactNode;
  /** Makes each address a button. */
  onPointPress?: (point: RoutePoint) => void;
  /** Lines per address. */
  numberOfLines?: number;
}

export function RouteCard({
  pickup,
  dropoff,
  pickupRight,
  dropoffRight,
  onPointPress,
  numberOfLines = 2,
}: RouteCardProps) {
  const { t } = useTranslation();
  const styles = useStyles();

  function renderPoint(point: RoutePoint, label: string, right: ReactNode) {
    const text = (
      <Text variant="bodyStrong" numberOfLines={numberOfLines} style={styles.label}>
        {label}
      </Text>
    );
    return (
      <View style={styles.row}>
        <View style={styles.rail}>
          <View style={[styles.connector, point === 'dropoff' && styles.visibleConnector]} />
          <RoutePointMark point={point} />
          <View style={[styles.connector, point === 'pickup' && styles.visibleConnector]} />
        </View>
        {onPointPress ? (
          <Touchable
            aria-label={`${t(`common.${point}`)}: ${label}`}
            onPress={() => onPointPress(point)}
            style={[styles.address, styles.addressButton]}
          >
            {text}
          </Touchable>
        ) : (
          <View style={styles.address}>{text}</View>
        )}
        {right}
      </View>
    );
  }

  return (
    <View>
      {renderPoint('pickup', formatPlace(t, pickup), pickupRight)}
      {renderPoint('dropoff', formatPlace(t, dropoff), dropoffRight)}
    </View>
  );
}

interface RouteBadgesProps {
  route: Pick<Quote, 'usesFerry' | 'usesWinterRoad'>;
  /** Further badges for the same row. */
  children?: ReactNode;
}

/** The ferry and winter road labels of a route; nothing when there is no badge. */
export function RouteBadges({ route, children }: RouteBadgesProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  if (!route.usesFerry && !route.usesWinterRoad && !children) {
    return null;
  }
  return (
    <View style={styles.badges}>
      {route.usesFerry && <Badge tone="warning" icon="boat" label={t('common.ferry')} />}
      {route.usesWinterRoad && <Badge tone="accent" icon="snow" label={t('common.winterRoad')} />}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  rail: { alignSelf: 'stretch', alignItems: 'center', gap: 3 },
  connector: { flex: 1, width: 2 },
  visibleConnector: { backgroundColor: colors.outline },
  mark: { width: 10, height: 10 },
  pickup: { borderRadius: 5, backgroundColor: colors.accent },
  dropoff: { borderRadius: 2.5, backgroundColor: colors.error },
  address: { flex: 1, justifyContent: 'center', paddingVertical: 5 },
  addressButton: { minHeight: MIN_TOUCH_SIZE, marginLeft: -6, paddingLeft: 6, borderRadius: 10 },
  label: { fontSize: 15, lineHeight: 21 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
}));
