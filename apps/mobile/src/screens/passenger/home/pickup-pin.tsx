import { View } from 'react-native';

import { PICKUP_DOT_SIZE, PickupDot, Text, Touchable } from '../../../components';
import { createShadow, createThemedStyles, radii } from '../../../theme';

const STEM_HEIGHT = 28;

interface PickupPinProps {
  caption: string;
  label: string;
  onPress: () => void;
}

/** The pickup at the centre of a MapScene's overlay, under a bubble that opens the search. */
export function PickupPin({ caption, label, onPress }: PickupPinProps) {
  const styles = useStyles();
  return (
    <>
      <View pointerEvents="box-none" style={styles.upperHalf}>
        <View style={styles.shadow}>
          <Touchable aria-label={`${caption}: ${label}`} onPress={onPress} style={styles.bubble}>
            <Text
              variant="caption"
              color="onBrandSecondary"
              numberOfLines={1}
              maxFontSizeMultiplier={1.3}
            >
              {caption}
            </Text>
            <Text
              variant="label"
              color="onBrand"
              align="center"
              numberOfLines={2}
              maxFontSizeMultiplier={1.3}
            >
              {label}
            </Text>
          </Touchable>
        </View>
        <View pointerEvents="none" style={styles.stem} />
      </View>
      <View pointerEvents="none" style={styles.dot}>
        <PickupDot />
      </View>
    </>
  );
}

const useStyles = createThemedStyles(({ colors, dark }) => {
  const backgroundColor = dark ? colors.brandContainer : colors.brand;
  return {
    upperHalf: { height: '50%', alignItems: 'center', justifyContent: 'flex-end' },
    shadow: { maxWidth: '78%', borderRadius: radii.card, ...createShadow(colors) },
    bubble: {
      alignItems: 'center',
      paddingHorizontal: 16,
      paddingVertical: 8,
      borderRadius: radii.card,
      backgroundColor,
    },
    stem: { width: 3, height: STEM_HEIGHT, backgroundColor },
    dot: { alignSelf: 'center', marginTop: -PICKUP_DOT_SIZE / 2 },
  };
});
