export type { Coordinate, MapCamera, MapCar, MapInsets, MapMarker, MapViewProps } from './map';
export type * from './platform';
export { PlatformProvider, usePlatform } from './platform-context';
export { useDevicePosition, useLocationPermission } from './use-location';
