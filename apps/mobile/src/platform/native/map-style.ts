import type { MapStyleElement } from 'react-native-maps';

import type { Colors } from '../../theme';

const fill = (featureType: string, color: string): MapStyleElement => ({
  featureType,
  elementType: 'geometry',
  stylers: [{ color }],
});

/** Google Maps ignores `userInterfaceStyle`, so Android gets both themes as a style. */
export function buildMapStyle(colors: Colors): MapStyleElement[] {
  return [
    fill('all', colors.mapLand),
    fill('road', colors.mapRoad),
    fill('poi.park', colors.mapPark),
    fill('water', colors.mapWater),
    {
      featureType: 'landscape.man_made',
      elementType: 'geometry.stroke',
      stylers: [{ color: colors.outline }],
    },
    { elementType: 'labels.text.fill', stylers: [{ color: colors.textSecondary }] },
    { elementType: 'labels.text.stroke', stylers: [{ color: colors.mapLand }] },
    { featureType: 'poi', elementType: 'labels', stylers: [{ visibility: 'off' }] },
  ];
}
