import { Platform } from 'react-native';

import type { Coordinate } from '../../../platform';

export const NAVIGATORS = ['yandex', 'twoGis', 'system'] as const;
export type NavigatorId = (typeof NAVIGATORS)[number];

export function buildNavigatorUrl(navigatorId: NavigatorId, { lat, lon }: Coordinate): string {
  switch (navigatorId) {
    case 'yandex':
      return `yandexnavi://build_route_on_map?lat_to=${lat}&lon_to=${lon}`;
    case 'twoGis':
      return `dgis://2gis.ru/routeSearch/to/${lon},${lat}/go`;
    case 'system':
      return Platform.OS === 'ios'
        ? `maps://?daddr=${lat},${lon}`
        : `geo:${lat},${lon}?q=${lat},${lon}`;
  }
}
