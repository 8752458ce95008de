import type { Place, SavedPlaceKind } from '@porukam/api';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { showErrorToast, showToast, type RoutePoint } from '../../../components';
import { usePassengerNavigation } from '../../../navigation/passenger-routes';
import { extractPlace, useSavePlace } from '../../../queries/places';
import { setDraftRoute, useOrderDraftStore } from '../../../stores/order-draft-store';

/** Returns a function that sets a point, then opens the other point's search or the price offer. */
export function useSelectRoutePoint() {
  const navigation = usePassengerNavigation();

  return (point: RoutePoint, place: Place) => {
    setDraftRoute({ [point]: extractPlace(place) });
    const otherPoint = point === 'pickup' ? 'dropoff' : 'pickup';
    if (useOrderDraftStore.getState()[otherPoint]) {
      Keyboard.dismiss();
      navigation.popToTop();
    } else {
      navigation.popTo('RouteSearch', { point: otherPoint });
    }
  };
}

/** `selectSavedPlace` saves Home or Work and closes the search. */
export function useSelectSavedPlace() {
  const { t } = useTranslation();
  const navigation = usePassengerNavigation();
  const { mutate, isPending } = useSavePlace();

  function selectSavedPlace(kind: SavedPlaceKind, place: Place) {
    if (isPending) return;
    const onSuccess = () => {
      showToast(t(`passenger.savedPlaces.${kind}.saved`), 'success');
      navigation.popToTop();
    };
    mutate({ kind, place }, { onSuccess, onError: showErrorToast });
  }

  return { selectSavedPlace, isSaving: isPending };
}
