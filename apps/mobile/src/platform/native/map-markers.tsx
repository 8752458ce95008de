import { memo, useEffect, useRef, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Marker, type LatLng, type MapMarker as NativeMarker } from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';

import { CarDrawing } from '../../components';
import { CAR_GLIDE_MS, Z_INDEXES, type Coordinate, type MapCar, type MapMarker } from '../map';
import { useCarHeading } from '../use-car-heading';

const ANCHORS = { center: { x: 0.5, y: 0.5 }, bottom: { x: 0.5, y: 1 } };

export const convertToLatLng = ({ lat, lon }: Coordinate): LatLng => ({
  latitude: lat,
  longitude: lon,
});

// With `tracksViewChanges`, Google Maps rasterizes every marker on every frame. Without it, a
// marker must be redrawn once its content has been laid out.

export function ContentMarker({ coordinate, anchor = 'center', content }: MapMarker) {
  const markerRef = useRef<NativeMarker>(null);
  const [height, setHeight] = useState(0);

  return (
    <Marker
      ref={markerRef}
      coordinate={convertToLatLng(coordinate)}
      anchor={ANCHORS[anchor]}
      // Apple Maps ignores `anchor`.
      centerOffset={{ x: 0, y: (0.5 - ANCHORS[anchor].y) * height }}
      tracksViewChanges={false}
      zIndex={Z_INDEXES[anchor]}
    >
      <View
        collapsable={false}
        onLayout={({ nativeEvent }) => {
          setHeight(nativeEvent.layout.height);
          markerRef.current?.redraw();
        }}
      >
        {content}
      </View>
    </Marker>
  );
}

export const CarMarker = memo(function CarMarker(car: MapCar) {
  const { lat, lon } = car;
  const markerRef = useRef<NativeMarker>(null);
  const heading = useCarHeading(car);
  const isMotionReduced = useReducedMotion();
  // A changed `coordinate` prop would move the marker at once, so later positions are animated.
  const [initialCoordinate] = useState(() => convertToLatLng(car));

  useEffect(() => {
    const durationMs = isMotionReduced ? 0 : CAR_GLIDE_MS;
    markerRef.current?.animateMarkerToCoordinate(convertToLatLng({ lat, lon }), durationMs);
  }, [lat, lon, isMotionReduced]);

  return (
    <Marker
      ref={markerRef}
      coordinate={initialCoordinate}
      anchor={ANCHORS.center}
      rotation={heading}
      tracksViewChanges={false}
      zIndex={Z_INDEXES.car}
    >
      <View collapsable={false} style={styles.car} onLayout={() => markerRef.current?.redraw()}>
        {/* Apple Maps ignores `rotation`, and shows the marker's live view. */}
        <View style={Platform.OS === 'ios' && { transform: [{ rotate: `${heading}deg` }] }}>
          <CarDrawing />
        </View>
      </View>
    </Marker>
  );
});

const styles = StyleSheet.create({
  car: { width: 48, height: 48, alignItems: 'center', justifyContent: 'center' },
});
