import { createContext, use, useId, useLayoutEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { createStore, useStore, type StoreApi } from 'zustand';

import { usePlatform, type MapViewProps } from '../platform';
import { createThemedStyles, GUTTER } from '../theme';
import { IconButton, MAP_BUTTON_SIZE } from './icon-button';
import { MapSheet } from './map-sheet';
import { useMapTopInset } from './map-top-bar';

const INITIAL_SHEET_HEIGHT = 320;
/** In a shorter map, the top padding of a fitted camera overlaps the top bar to save height. */
const SHORT_MAP_HEIGHT = 300;

type MapStore = StoreApi<MapViewProps | null>;

const MapContext = createContext<MapStore | null>(null);

/**
 * Keeps one map mounted under successive MapScene children, so that a change of scene
 * animates the camera where a new map would load its tiles again.
 */
export function MapHost({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const [store] = useState(() => createStore<MapViewProps | null>(() => null));
  return (
    <View style={styles.host}>
      <HostedMap store={store} />
      <MapContext value={store}>{children}</MapContext>
    </View>
  );
}

function HostedMap({ store }: { store: MapStore }) {
  const { MapView } = usePlatform();
  const mapProps = useStore(store);
  return <View style={StyleSheet.absoluteFill}>{mapProps && <MapView {...mapProps} />}</View>;
}

export interface MapSceneProps {
  map: Omit<MapViewProps, 'insets'>;
  /** A MapTopBar, or other absolutely positioned controls. */
  topBar?: ReactNode;
  /** The height that `topBar` covers, when it is not a MapTopBar. */
  topInset?: number;
  /** Fills the visible part of the map, whose centre is the camera's centre. */
  overlay?: ReactNode;
  /** Shows the recentre button at all times. Without it, the button appears after a drag. */
  onRecenter?: () => void;
  footer?: ReactNode;
  /** See MapSheet. */
  heightRatio?: number;
  /** See MapSheet. */
  minMapHeight?: number;
  /** The content of the sheet. */
  children: ReactNode;
}

/** The content of the enclosing MapHost's map, fitted between a top bar and a sheet. */
export function MapScene({
  map,
  topBar,
  topInset,
  overlay,
  onRecenter,
  ...sheetProps
}: MapSceneProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const store = use(MapContext);
  const sceneId = useId();
  const barInset = useMapTopInset();
  const windowHeight = useWindowDimensions().height;
  const [sheetHeight, setSheetHeight] = useState(
    store?.getState()?.insets?.bottom ?? INITIAL_SHEET_HEIGHT,
  );
  const [recenterCount, setRecenterCount] = useState(0);
  const [movedCameraKey, setMovedCameraKey] = useState<string>();
  // An overlay marks the camera's centre, so the map must follow when the sheet moves that centre.
  const cameraKey = [sceneId, map.cameraKey, recenterCount, overlay ? sheetHeight : 0].join('/');
  const isMapShort = 'fit' in map.camera && windowHeight - sheetHeight < SHORT_MAP_HEIGHT;
  const defaultTopInset = isMapShort ? barInset - MAP_BUTTON_SIZE : barInset;
  const insets = { top: topInset ?? defaultTopInset, bottom: sheetHeight };

  useLayoutEffect(() => {
    const onUserMoveStart = () => {
      setMovedCameraKey(cameraKey);
      map.onUserMoveStart?.();
    };
    store?.setState({ ...map, cameraKey, insets, onUserMoveStart }, true);
  });

  function recenterMap() {
    setRecenterCount(recenterCount + 1);
    onRecenter?.();
  }

  return (
    <>
      <View pointerEvents="box-none" style={[styles.visibleArea, insets]}>
        {overlay}
        {(onRecenter || (!overlay && movedCameraKey === cameraKey)) && (
          <IconButton
            variant="map"
            icon="locate"
            label={t(onRecenter ? 'common.myLocation' : 'common.recenter')}
            onPress={recenterMap}
            style={styles.recenterButton}
          />
        )}
      </View>
      {topBar}
      <MapSheet onHeightChange={setSheetHeight} {...sheetProps} />
    </>
  );
}

/** A MapScene with a map of its own. */
export function MapScreen(sceneProps: MapSceneProps) {
  return (
    <MapHost>
      <MapScene {...sceneProps} />
    </MapHost>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  host: { flex: 1, overflow: 'hidden', backgroundColor: colors.mapLand },
  visibleArea: { position: 'absolute', left: 0, right: 0 },
  recenterButton: { position: 'absolute', right: GUTTER, bottom: 16 },
}));
