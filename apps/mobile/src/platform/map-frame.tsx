import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../theme';
import type { Size } from './map-viewport';

/** Fills its parent with the colour of the land, and renders the map once the size is known. */
export function MapFrame({ renderMap }: { renderMap: (size: Size) => ReactNode }) {
  const { colors } = useTheme();
  const [size, setSize] = useState<Size>();

  return (
    <View
      testID="map-frame"
      style={[StyleSheet.absoluteFill, { overflow: 'hidden', backgroundColor: colors.mapLand }]}
      onLayout={({ nativeEvent: { layout } }) => {
        // A screen that another one covers can be laid out with no size.
        if (layout.width > 0) setSize({ width: layout.width, height: layout.height });
      }}
    >
      {size && renderMap(size)}
    </View>
  );
}
