import type { Place } from '@porukam/api';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import {
  Button,
  DropoffPin,
  ListRow,
  MapBackButton,
  MapScreen,
  MapTopBar,
  PickupDot,
  Text,
} from '../../../components';
import { getCityCenter } from '../../../lib/city-zone';
import { formatPlace } from '../../../lib/format';
import type { PassengerRoutes } from '../../../navigation/passenger-routes';
import type { Coordinate } from '../../../platform';
import { useCity } from '../../../queries/account';
import { useOrderDraftStore } from '../../../stores/order-draft-store';
import { useLabelledPlace } from './use-labelled-place';
import { useSelectRoutePoint, useSelectSavedPlace } from './use-select-place';

export function ChooseOnMapScreen({
  route,
  navigation,
}: NativeStackScreenProps<PassengerRoutes, 'ChooseOnMap'>) {
  const { t } = useTranslation();
  const { target } = route.params;
  const city = useCity();
  const { pickup, dropoff } = useOrderDraftStore.getState();
  const [center, setCenter] = useState<Coordinate>(
    (target === 'dropoff' ? dropoff : undefined) ?? pickup ?? getCityCenter(city),
  );
  const [isMapMoving, setIsMapMoving] = useState(false);
  const labelledPlace = useLabelledPlace(center);
  const place = isMapMoving ? undefined : labelledPlace;
  const selectRoutePoint = useSelectRoutePoint();
  const { selectSavedPlace, isSaving } = useSelectSavedPlace();

  useEffect(() => Keyboard.dismiss(), []);

  function moveCenter(nextCenter: Coordinate) {
    setIsMapMoving(false);
    setCenter(nextCenter);
  }

  function selectPlace(selectedPlace: Place) {
    if (target === 'pickup' || target === 'dropoff') {
      selectRoutePoint(target, selectedPlace);
    } else {
      selectSavedPlace(target, selectedPlace);
    }
  }

  return (
    <MapScreen
      map={{
        camera: { center },
        onUserMoveStart: () => setIsMapMoving(true),
        onUserMoveEnd: moveCenter,
      }}
      topBar={<MapTopBar left={<MapBackButton onPress={navigation.goBack} />} />}
      overlay={
        <View pointerEvents="none" style={target === 'pickup' ? styles.center : styles.upperHalf}>
          {target === 'pickup' ? <PickupDot /> : <DropoffPin />}
        </View>
      }
      footer={
        <Button
          label={t('common.done')}
          disabled={!place}
          loading={isSaving}
          onPress={() => place && selectPlace(place)}
        />
      }
    >
      <View>
        <Text role="heading" variant="title">
          {t(`passenger.places.mapTitles.${target}`)}
        </Text>
        <ListRow
          aria-live="polite"
          icon="location-outline"
          iconTone={target === 'pickup' ? 'accent' : 'error'}
          title={place ? formatPlace(t, place) : t('passenger.places.findingAddress')}
          titleColor={place ? 'text' : 'textSecondary'}
          subtitle={t('passenger.places.moveMap')}
        />
      </View>
    </MapScreen>
  );
}

const styles = StyleSheet.create({
  center: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  upperHalf: { height: '50%', alignItems: 'center', justifyContent: 'flex-end' },
});
