import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import NativeMap, { Circle, Polyline, type Region } from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';

import { useTheme } from '../../theme';
import {
  CAMERA_ANIMATION_MS,
  NO_INSETS,
  ROUTE_WIDTH,
  type Coordinate,
  type MapViewProps,
} from '../map';
import { MapFrame } from '../map-frame';
import {
  getCoordinateAt,
  getOffset,
  getPointsPerMeter,
  type Size,
  type Viewport,
} from '../map-viewport';
import { getRingColors, PulseRings, RING_PHASES } from '../pulse-rings';
import { useMapCamera } from '../use-map-camera';
import { CarMarker, ContentMarker, convertToLatLng } from './map-markers';
import { buildMapStyle } from './map-style';
import { useAppendOrder } from './use-append-order';

function convertToRegion(viewport: Viewport, area: Size): Region {
  const northEast = getCoordinateAt(viewport, { x: area.width / 2, y: -area.height / 2 });
  return {
    ...convertToLatLng(viewport),
    latitudeDelta: 2 * (northEast.lat - viewport.lat),
    longitudeDelta: 2 * (northEast.lon - viewport.lon),
  };
}

function RouteLine({ route }: { route: Coordinate[] }) {
  const { colors } = useTheme();
  const coordinates = useMemo(() => route.map(convertToLatLng), [route]);
  return (
    <Polyline coordinates={coordinates} strokeColor={colors.accent} strokeWidth={ROUTE_WIDTH} />
  );
}

function StaticRing({ center, radiusM }: { center: Coordinate; radiusM: number }) {
  const { colors } = useTheme();
  return <Circle center={convertToLatLng(center)} radius={radiusM} {...getRingColors(colors)} />;
}

function SizedMap({ size, ...props }: MapViewProps & { size: Size }) {
  const {
    insets = NO_INSETS,
    isInteractive = true,
    route = [],
    markers = [],
    cars = [],
    pulse,
  } = props;
  const { colors, dark } = useTheme();
  const isMotionReduced = useReducedMotion();
  const mapRef = useRef<NativeMap>(null);
  const isUserMoving = useRef(false);
  const [isReady, setIsReady] = useState(false);
  const { area, areaCenter, target, releaseCamera } = useMapCamera(props, size);
  const region = target && convertToRegion(target, area);
  const [initialRegion] = useState(region);
  const mapStyle = useMemo(() => buildMapStyle(colors), [colors]);

  const moveCamera = useEffectEvent(() => {
    if (region) mapRef.current?.animateToRegion(region, isMotionReduced ? 0 : CAMERA_ANIMATION_MS);
  });
  const regionKey = JSON.stringify(region);
  useEffect(() => {
    if (isReady) moveCamera();
  }, [isReady, regionKey]);

  function startUserMove() {
    if (isUserMoving.current) return;
    isUserMoving.current = true;
    releaseCamera();
    props.onUserMoveStart?.();
  }

  async function endUserMove() {
    if (!isUserMoving.current || !mapRef.current) return;
    isUserMoving.current = false;
    // The camera's centre respects `mapPadding`; a region's centre does not on every system.
    const { center } = await mapRef.current.getCamera();
    props.onUserMoveEnd?.({ lat: center.latitude, lon: center.longitude });
  }

  // PulseRings is a view over the map and cannot follow a drag, so a moved map draws its own rings.
  const staticRings =
    pulse && !target
      ? RING_PHASES.map((phase) => (
          <StaticRing key={`ring:${phase}`} center={pulse.center} radiusM={pulse.radiusM * phase} />
        ))
      : [];
  const features = useAppendOrder([
    ...staticRings,
    ...(route.length > 1 ? [<RouteLine key="route" route={route} />] : []),
    ...cars.map((car) => <CarMarker key={`car:${car.id}`} {...car} />),
    ...markers.map((marker) => <ContentMarker key={`marker:${marker.id}:${dark}`} {...marker} />),
  ]);
  const pulseOffset = pulse && target && getOffset(target, pulse.center);
  return (
    <>
      <NativeMap
        ref={mapRef}
        style={StyleSheet.absoluteFill}
        initialRegion={initialRegion}
        // Android throws when padding is set before the map is ready.
        mapPadding={isReady ? { ...insets, left: 0, right: 0 } : undefined}
        customMapStyle={mapStyle}
        userInterfaceStyle={dark ? 'dark' : 'light'}
        scrollEnabled={isInteractive}
        zoomEnabled={isInteractive}
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        showsPointsOfInterests={false}
        onMapReady={() => setIsReady(true)}
        // Only Google Maps reports `isGesture`; Apple Maps reports drags.
        onRegionChangeStart={(_region, { isGesture }) => isGesture && startUserMove()}
        onPanDrag={isInteractive ? startUserMove : undefined}
        onRegionChangeComplete={() => void endUserMove()}
      >
        {features}
      </NativeMap>
      {pulseOffset && (
        <PulseRings
          center={{ x: areaCenter.x + pulseOffset.x, y: areaCenter.y + pulseOffset.y }}
          radius={pulse.radiusM * getPointsPerMeter(target)}
        />
      )}
    </>
  );
}

export function NativeMapView(props: MapViewProps) {
  // Android detaches a covered screen, and a detached map misses changes of its markers and camera.
  const isMounted = useIsFocused() || Platform.OS !== 'android';
  return <MapFrame renderMap={(size) => isMounted && <SizedMap {...props} size={size} />} />;
}
