import BottomSheet, {
  BottomSheetView,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { createThemedStyles, GUTTER, radii } from '../theme';
import { MAP_TOP_BAR_HEIGHT, useMapTopInset } from './map-top-bar';
import { useBottomPadding } from './use-bottom-padding';
import { useKeyboardHeight } from './use-keyboard-height';

const HANDLE_HEIGHT = 22;

interface MapSheetProps {
  /** Stays visible while the content scrolls. */
  footer?: ReactNode;
  /** Receives the height that the sheet covers, for the map's bottom inset. */
  onHeightChange?: (height: number) => void;
  /**
   * A fixed share of the screen's height, from 0 to 1, for content that holds a SheetList.
   * Without it the sheet is as high as its content, which scrolls when it does not fit.
   */
  heightRatio?: number;
  /** The height of the map that stays visible below the top bar while the keyboard is closed. */
  minMapHeight?: number;
  children: ReactNode;
}

export function MapSheet({
  footer,
  onHeightChange,
  heightRatio,
  minMapHeight = 0,
  children,
}: MapSheetProps) {
  const styles = useStyles();
  const [screenHeight, setScreenHeight] = useState(useWindowDimensions().height);
  const topInset = useMapTopInset();
  const keyboardHeight = useKeyboardHeight();
  const paddingBottom = useBottomPadding();
  // With the keyboard open, the sheet may cover the top bar to keep its field and button visible.
  const reservedHeight =
    topInset + (keyboardHeight > 0 ? keyboardHeight - MAP_TOP_BAR_HEIGHT : minMapHeight);
  const maxHeight = screenHeight - reservedHeight - HANDLE_HEIGHT;
  const height = heightRatio && Math.round(screenHeight * heightRatio) - HANDLE_HEIGHT;

  return (
    <View
      pointerEvents="box-none"
      style={StyleSheet.absoluteFill}
      onLayout={({ nativeEvent: { layout } }) => {
        // A screen that is hidden under another one can report a height of 0.
        if (layout.height > 0) setScreenHeight(layout.height);
      }}
    >
      <BottomSheet
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        backgroundComponent={SheetBackground}
        handleComponent={SheetHandle}
        enableContentPanningGesture={false}
        keyboardBehavior="interactive"
        keyboardBlurBehavior="restore"
        android_keyboardInputMode="adjustPan"
      >
        <BottomSheetView>
          <View
            style={{ height, maxHeight, paddingBottom: footer || !height ? paddingBottom : 0 }}
            onLayout={({ nativeEvent: { layout } }) => {
              if (layout.height > 0) onHeightChange?.(Math.round(layout.height) + HANDLE_HEIGHT);
            }}
          >
            {height ? (
              <View style={[styles.fill, styles.content]}>{children}</View>
            ) : (
              <ScrollView
                alwaysBounceVertical={false}
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={styles.content}
              >
                {children}
              </ScrollView>
            )}
            {footer ? (
              <View style={[styles.footer, height ? styles.listFooter : undefined]}>{footer}</View>
            ) : null}
          </View>
        </BottomSheetView>
      </BottomSheet>
    </View>
  );
}

/** A list that fills the rest of a MapSheet with `heightRatio`. */
export function SheetList<Item>(listProps: FlashListProps<Item>) {
  const styles = useStyles();
  // FlashList renders every row unless its parent's height is independent of the content.
  return (
    <View style={styles.fill}>
      <View style={StyleSheet.absoluteFill}>
        <FlashList
          ItemSeparatorComponent={ListGap}
          showsVerticalScrollIndicator={false}
          {...listProps}
        />
      </View>
    </View>
  );
}

function ListGap() {
  return <View style={useStyles().listGap} />;
}

function SheetBackground({ style }: BottomSheetBackgroundProps) {
  return <View pointerEvents="none" style={[style, useStyles().background]} />;
}

function SheetHandle() {
  const styles = useStyles();
  return (
    <View style={styles.handle}>
      <View style={styles.handleBar} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  background: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
    boxShadow: `0 -4px 24px ${colors.shadow}`,
  },
  handle: { height: HANDLE_HEIGHT, alignItems: 'center', paddingTop: 9 },
  handleBar: { width: 40, height: 4, borderRadius: 2, backgroundColor: colors.outline },
  fill: { flex: 1 },
  content: { gap: 12, paddingHorizontal: GUTTER },
  footer: { gap: 4, paddingHorizontal: GUTTER, paddingTop: 12 },
  listFooter: { borderTopWidth: 1, borderTopColor: colors.outline },
  listGap: { height: 10 },
}));
