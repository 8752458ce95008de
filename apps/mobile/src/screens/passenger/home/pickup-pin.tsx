import { useWindowDimensions, View } from 'react-native';

import { PICKUP_DOT_SIZE, PickupDot, Text, Touchable } from '../../../components';
import { createShadow, createThemedStyles, radii, typography } from '../../../theme';

const STEM_HEIGHT = 28;
const BUBBLE_VERTICAL_PADDING = 8;
const MAX_LABEL_LINE_COUNT = 2;
const MAX_FONT_SCALE = 1.3;

/**
 * The height of the smallest overlay whose upper half holds a PickupPin. It assumes the longest
 * label, so that the sheet does not resize when the address changes.
 */
export function usePickupPinAreaHeight(): number {
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const textHeight =
    typography.caption.lineHeight + MAX_LABEL_LINE_COUNT * typography.label.lineHeight;
  const pinHeight = textHeight * fontScale + 2 * BUBBLE_VERTICAL_PADDING + STEM_HEIGHT;
  return 2 * pinHeight;
}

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
              maxFontSizeMultiplier={MAX_FONT_SCALE}
            >
              {caption}
            </Text>
            <Text
              variant="label"
              color="onBrand"
              align="center"
              numberOfLines={MAX_LABEL_LINE_COUNT}
              maxFontSizeMultiplier={MAX_FONT_SCALE}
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
    shadow: { maxWidth: '88%', borderRadius: radii.card, ...createShadow(colors) },
    bubble: {
      alignItems: 'center',
      paddingHorizontal: 16,
      paddingVertical: BUBBLE_VERTICAL_PADDING,
      borderRadius: radii.card,
      backgroundColor,
    },
    stem: { width: 3, height: STEM_HEIGHT, backgroundColor },
    dot: { alignSelf: 'center', marginTop: -PICKUP_DOT_SIZE / 2 },
  };
});
