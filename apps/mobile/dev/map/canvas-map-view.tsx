import { useLayoutEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Easing } from 'react-native';

import { CAMERA_ANIMATION_MS, type MapViewProps } from '../../src/platform/map';
import { MapFrame } from '../../src/platform/map-frame';
import type { Size, Viewport } from '../../src/platform/map-viewport';
import { useMapCamera } from '../../src/platform/use-map-camera';
import { interpolateNumber, useTween } from '../../src/platform/use-tween';
import { useTheme } from '../../src/theme';
import { drawMap } from './draw-map';
import { MapOverlays } from './map-overlays';
import { useMapGestures } from './use-map-gestures';
import { useMapLayers } from './use-map-layers';

const easeOut = Easing.out(Easing.cubic);

function interpolateViewport(from: Viewport, to: Viewport, progress: number): Viewport {
  const easedProgress = easeOut(progress);
  return {
    lat: interpolateNumber(from.lat, to.lat, easedProgress),
    lon: interpolateNumber(from.lon, to.lon, easedProgress),
    zoom: interpolateNumber(from.zoom, to.zoom, easedProgress),
  };
}

function Attribution({ isDemo, bottom }: { isDemo: boolean; bottom: number }) {
  const { colors } = useTheme();
  const { i18n } = useTranslation();
  const demoLabel = i18n.language === 'ru' ? 'Демо-карта' : 'Demo map';
  return (
    <span
      style={{
        position: 'absolute',
        left: 20,
        bottom: bottom + 6,
        padding: '1px 5px',
        borderRadius: 5,
        font: '10px Inter_500Medium, sans-serif',
        color: colors.textSecondary,
        background: colors.mapLand,
      }}
    >
      {isDemo ? demoLabel : '© OpenStreetMap'}
    </span>
  );
}

function MapSurface({ size, ...props }: MapViewProps & { size: Size }) {
  const { colors } = useTheme();
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const { areaCenter, target, releaseCamera } = useMapCamera(props, size);
  const [viewport, setViewport] = useTween(target, {
    durationMs: CAMERA_ANIMATION_MS,
    interpolate: interpolateViewport,
  });
  const layers = useMapLayers(target ?? viewport);
  const gestureHandlers = useMapGestures({
    viewport,
    areaCenter,
    onStart() {
      releaseCamera();
      props.onUserMoveStart?.();
    },
    onMove: setViewport,
    onEnd: ({ lat, lon }) => props.onUserMoveEnd?.({ lat, lon }),
  });

  const { x, y } = areaCenter;
  useLayoutEffect(() => {
    if (!canvasRef.current || !layers || !viewport) return;
    const palette = {
      road: colors.mapRoad,
      building: colors.mapBuilding,
      park: colors.mapPark,
      water: colors.mapWater,
    };
    drawMap(canvasRef.current, layers, palette, { viewport, size, areaCenter: { x, y } });
  }, [colors, layers, viewport, size, x, y]);

  const { isInteractive = true } = props;
  return (
    <div
      data-testid="map"
      aria-busy={!layers}
      style={{
        position: 'absolute',
        inset: 0,
        userSelect: 'none',
        ...(isInteractive && { cursor: 'grab', touchAction: 'none' }),
      }}
      {...(isInteractive && gestureHandlers)}
    >
      <canvas ref={canvasRef} style={{ position: 'absolute', width: '100%', height: '100%' }} />
      {viewport && <MapOverlays {...props} viewport={viewport} areaCenter={areaCenter} />}
      {layers && <Attribution isDemo={layers.isDemo} bottom={props.insets?.bottom ?? 0} />}
    </div>
  );
}

/** Draws the dev server's dataset in place of the phone's map. */
export function CanvasMapView(props: MapViewProps) {
  return <MapFrame renderMap={(size) => <MapSurface {...props} size={size} />} />;
}
