import type { Order } from '@porukam/api';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect } from 'react';

import { showToast } from '../components';
import { i18n } from '../i18n';
import { isActiveOrder } from '../lib/order-status';
import { dismissCurrentOrder, getCurrentOrder } from '../queries/order-cache';
import { PassengerHomeScreen } from '../screens/passenger/passenger-home-screen';
import { ChooseOnMapScreen } from '../screens/passenger/places/choose-on-map-screen';
import { RouteSearchScreen } from '../screens/passenger/places/route-search-screen';
import { SavedPlaceSearchScreen } from '../screens/passenger/places/saved-place-search-screen';
import { SavedPlacesScreen } from '../screens/passenger/places/saved-places-screen';
import { copyOrderToDraft, resetDraft } from '../stores/order-draft-store';
import type { PassengerRoutes } from './passenger-routes';

const Stack = createNativeStackNavigator<PassengerRoutes>();

const SCREEN_OPTIONS = { headerShown: false };

export function PassengerFlow() {
  // The flow unmounts on a change of city or role, which invalidates the draft's places.
  useEffect(() => resetDraft, []);

  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      <Stack.Screen name="PassengerHome" component={PassengerHomeScreen} />
      <Stack.Screen name="RouteSearch" component={RouteSearchScreen} />
      <Stack.Screen name="SavedPlaceSearch" component={SavedPlaceSearchScreen} />
      <Stack.Screen name="ChooseOnMap" component={ChooseOnMapScreen} />
    </Stack.Navigator>
  );
}

export function SavedPlacesFlow() {
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      <Stack.Screen name="SavedPlaceList" component={SavedPlacesScreen} />
      <Stack.Screen name="SavedPlaceSearch" component={SavedPlaceSearchScreen} />
      <Stack.Screen name="ChooseOnMap" component={ChooseOnMapScreen} />
    </Stack.Navigator>
  );
}

/** Makes the home screen open on the price offer for the route of `order`. */
export function prepareRepeatOrder(order: Order): void {
  const currentOrder = getCurrentOrder();
  if (currentOrder && isActiveOrder(currentOrder)) {
    showToast(i18n.t('passenger.home.orderInProgress'), 'warning');
    return;
  }
  dismissCurrentOrder();
  copyOrderToDraft(order);
}
