import type { SavedPlaceKind } from '@porukam/api';
import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

import type { RoutePoint } from '../components';
import type { RootRoutes } from './routes';

export type PassengerRoutes = {
  PassengerHome: undefined;
  SavedPlaceList: undefined;
  RouteSearch: { point: RoutePoint };
  SavedPlaceSearch: { kind: SavedPlaceKind };
  ChooseOnMap: { target: RoutePoint | SavedPlaceKind };
};

export function usePassengerNavigation() {
  return useNavigation<NativeStackNavigationProp<PassengerRoutes & RootRoutes>>();
}
