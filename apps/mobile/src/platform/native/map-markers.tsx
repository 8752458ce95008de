import { memo, useRef, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Marker, type LatLng, type MapMarker as NativeMarker } from 'react-native-maps';

import { CarDrawing } from '../../components';
import { Z_INDEXES, type Coordinate, type MapCar, type MapMarker } from '../map';
import { useCarPose } from '../use-car-pose';

const ANCHORS = { center: { x: 0.5, y: 0.5 }, bottom: { x: 0.5, y: 1 } };

export const convertToLatLng = ({ lat, lon }: Coordinate): LatLng => ({
  latitude: lat,
  longitude: lon,
});

/** React Native sorts children by `zIndex`, which on Android would undo `useAppendOrder`. */
function getZIndex(layer: keyof typeof Z_INDEXES) {
  return Platform.OS === 'android' ? undefined : Z_INDEXES[layer];
}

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
      zIndex={getZIndex(anchor)}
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

const MemoizedCarDrawing = memo(CarDrawing);

// `animateMarkerToCoordinate` would lose positions: Apple Maps ignores it during an earlier glide.
function GlidingMarker(car: MapCar) {
  const markerRef = useRef<NativeMarker>(null);
  const pose = useCarPose(car);

  return (
    <Marker
      ref={markerRef}
      coordinate={convertToLatLng(pose)}
      anchor={ANCHORS.center}
      rotation={pose.heading}
      tracksViewChanges={false}
      zIndex={getZIndex('car')}
    >
      <View collapsable={false} style={styles.car} onLayout={() => markerRef.current?.redraw()}>
        {/* Apple Maps ignores `rotation`, and shows the marker's live view. */}
        <View style={Platform.OS === 'ios' && { transform: [{ rotate: `${pose.heading}deg` }] }}>
          <MemoizedCarDrawing />
        </View>
      </View>
    </Marker>
  );
}

// A separate component, since React 19.2 never updates `useEffectEvent` directly inside `memo`.
export const CarMarker = memo(function CarMarker(car: MapCar) {
  return <GlidingMarker {...car} />;
});

const styles = StyleSheet.create({
  car: { width: 48, height: 48, alignItems: 'center', justifyContent: 'center' },
});
