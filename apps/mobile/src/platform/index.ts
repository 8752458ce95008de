export type { Coordinate, MapCamera, MapCar, MapInsets, MapMarker, MapViewProps } from './map';
export type * from './platform';
export { PlatformProvider, usePlatform } from './platform-context';
export { useIsForeground } from './use-is-foreground';
export { useDevicePosition, useLocationPermission } from './use-location';
