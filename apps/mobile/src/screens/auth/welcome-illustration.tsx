import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { G, Path } from 'react-native-svg';

import { CarDrawing, Icon, PickupDot, Text } from '../../components';
import { formatPrice } from '../../lib/format';
import { createShadow, createThemedStyles, useTheme } from '../../theme';

/** The town is drawn in a square of this side, with the origin at its centre. */
const TOWN_SIZE = 720;
/** The height of the route with its labels. A lower illustration scales them down. */
const ROUTE_HEIGHT = 330;
const MIN_ROUTE_SCALE = 0.45;
const SAMPLE_PRICE = 200;

const AVENUE_XS = [-400, -330, -250, -170, -100, -20, 70, 140, 220, 300, 400];
const STREET_YS = [-420, -340, -270, -200, -130, -70, -10, 50, 120, 180, 250, 330, 420];

function drawRectangle(x: number, y: number, width: number, height: number) {
  return `M${x} ${y}h${width}v${height}h${-width}Z`;
}

/** Fills a block with one of three arrangements of buildings. */
function drawBlock(x: number, y: number, width: number, height: number, layoutIndex: number) {
  const half = width / 2 - 3;
  const layouts = [
    drawRectangle(x, y, width, 11) +
      drawRectangle(x, y + 17, 12, height - 17) +
      drawRectangle(x + 20, y + height - 12, width - 20, 12),
    drawRectangle(x, y, half, height - 16) +
      drawRectangle(x + half + 6, y, half, 13) +
      drawRectangle(x + half + 6, y + 19, half, height - 19),
    drawRectangle(x, y, 12, height) +
      drawRectangle(x + 19, y, 12, height - 12) +
      drawRectangle(x + 38, y + 8, width - 38, height - 8),
  ];
  return layouts[layoutIndex % layouts.length];
}

function listIntervals(values: number[]) {
  return values.slice(1).map((end, index) => ({ start: values[index] ?? end, end }));
}

const BUILDINGS = listIntervals(AVENUE_XS)
  .flatMap((column, columnIndex) =>
    listIntervals(STREET_YS).map((row, rowIndex) =>
      drawBlock(
        column.start + 10,
        row.start + 10,
        column.end - column.start - 20,
        row.end - row.start - 20,
        columnIndex * rowIndex + columnIndex + 2 * rowIndex,
      ),
    ),
  )
  .join('');
const STREETS = [
  ...AVENUE_XS.map((x) => `M${x} -420V420`),
  ...STREET_YS.map((y) => `M-400 ${y}H400`),
].join('');
const MAIN_ROADS = 'M70 -420V420M-400 50H400M-400 -10L-100 -200L-20 -420';
const PARKS = drawRectangle(-94, -64, 68, 108) + drawRectangle(146, 56, 148, 118);
const RIVER = 'M-420 290C-260 180-160 250-30 235S200 330 420 250';
const ROUTE = 'M70 -70V120H-100';

/** A drawn town in which a passenger's price meets a driver's agreement. Fills its parent. */
export function WelcomeIllustration() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const topInset = useSafeAreaInsets().top;
  const [height, setHeight] = useState(0);
  const routeScale = Math.min(1, (height - topInset) / ROUTE_HEIGHT);
  const scale = Math.max(routeScale, 0.7);
  const hasRoute = routeScale >= MIN_ROUTE_SCALE;

  return (
    <View
      aria-hidden
      style={styles.frame}
      onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
    >
      <View style={[styles.town, { transform: [{ translateY: topInset / 2 }, { scale }] }]}>
        <Svg
          viewBox={`${-TOWN_SIZE / 2} ${-TOWN_SIZE / 2} ${TOWN_SIZE} ${TOWN_SIZE}`}
          width={TOWN_SIZE}
          height={TOWN_SIZE}
        >
          <G transform="rotate(14)" fill="none" strokeLinecap="round" strokeLinejoin="round">
            <Path d={BUILDINGS} fill={colors.mapBuilding} />
            <Path d={STREETS} stroke={colors.mapRoad} strokeWidth={5} />
            <Path d={PARKS} fill={colors.mapPark} />
            <Path d={RIVER} stroke={colors.mapPark} strokeWidth={58} />
            <Path d={RIVER} stroke={colors.mapWater} strokeWidth={32} />
            <Path d={MAIN_ROADS} stroke={colors.mapRoad} strokeWidth={12} />
            {hasRoute && <Path d={ROUTE} stroke={colors.accent} strokeWidth={6} />}
          </G>
        </Svg>
        {hasRoute && (
          <View style={styles.origin}>
            <View style={styles.pickup}>
              <PickupDot />
            </View>
            <View style={styles.car}>
              <CarDrawing size={48} />
            </View>
            <View style={[styles.bubble, styles.priceBubble]}>
              <Text variant="title" color="onBrand" allowFontScaling={false}>
                {formatPrice(SAMPLE_PRICE)}?
              </Text>
            </View>
            <View style={[styles.bubble, styles.dealBubble]}>
              <Icon name="checkmark-circle" size={22} color="onHighlight" />
              <Text variant="title" color="onHighlight" allowFontScaling={false}>
                {t('auth.phone.deal')}
              </Text>
            </View>
          </View>
        )}
      </View>
    </View>
  );
}

const CENTER = TOWN_SIZE / 2;

const useStyles = createThemedStyles(({ colors, dark }) => ({
  frame: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderBottomLeftRadius: 36,
    borderBottomRightRadius: 36,
    backgroundColor: colors.mapLand,
  },
  town: { width: TOWN_SIZE, height: TOWN_SIZE },
  origin: StyleSheet.absoluteFill,
  pickup: { position: 'absolute', left: CENTER + 61, top: CENTER - 75 },
  car: {
    position: 'absolute',
    left: CENTER - 150,
    top: CENTER + 68,
    transform: [{ rotate: '104deg' }],
  },
  bubble: {
    position: 'absolute',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 18,
    paddingVertical: 10,
    borderRadius: 20,
    ...createShadow(colors),
  },
  priceBubble: {
    right: CENTER - 85,
    top: CENTER - 120,
    borderBottomRightRadius: 5,
    backgroundColor: dark ? colors.brandContainer : colors.brand,
  },
  dealBubble: {
    left: CENTER - 136,
    top: CENTER + 16,
    borderBottomLeftRadius: 5,
    backgroundColor: colors.highlight,
  },
}));
