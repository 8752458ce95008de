import type { Place } from '@porukam/api';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInput } from 'react-native';

import {
  Button,
  Chip,
  ChipRow,
  RoutePointMark,
  Screen,
  type RoutePoint,
} from '../../../components';
import { formatPlace } from '../../../lib/format';
import type { PassengerRoutes } from '../../../navigation/passenger-routes';
import { setDraftRoute, useOrderDraftStore } from '../../../stores/order-draft-store';
import { GUTTER } from '../../../theme';
import { AddressInput, AddressInputGroup } from './address-input';
import { PlaceSuggestions } from './place-suggestions';
import { useLabelledPlace } from './use-labelled-place';
import { useSelectRoutePoint } from './use-select-place';

const ROUTE_POINTS: RoutePoint[] = ['pickup', 'dropoff'];

export function RouteSearchScreen({
  route,
  navigation,
}: NativeStackScreenProps<PassengerRoutes, 'RouteSearch'>) {
  const { t } = useTranslation();
  const activePoint = route.params.point;
  const draftPickup = useOrderDraftStore((draft) => draft.pickup);
  const dropoff = useOrderDraftStore((draft) => draft.dropoff);
  const places = { pickup: useLabelledPlace(draftPickup), dropoff };
  const selectRoutePoint = useSelectRoutePoint();
  const activeInput = useRef<TextInput>(null);
  // The text typed in a field. A field without it shows its place.
  const [typedTexts, setTypedTexts] = useState<Partial<Record<RoutePoint, string>>>({});
  const query = typedTexts[activePoint];

  useEffect(() => activeInput.current?.focus(), [activePoint]);

  function formatPoint(point: RoutePoint) {
    const place = places[point];
    return place ? formatPlace(t, place) : '';
  }

  function selectPlace(place: Place) {
    setTypedTexts({ ...typedTexts, [activePoint]: undefined });
    selectRoutePoint(activePoint, place);
  }

  function chooseOnMap() {
    setTypedTexts({ ...typedTexts, [activePoint]: undefined });
    navigation.navigate('ChooseOnMap', { target: activePoint });
  }

  function swapPoints() {
    setTypedTexts({});
    setDraftRoute({ pickup: places.dropoff, dropoff: places.pickup });
    navigation.setParams({ point: places.dropoff ? 'dropoff' : 'pickup' });
  }

  const isRouteComplete = draftPickup && dropoff && query === undefined;
  return (
    <Screen
      title={t('passenger.places.routeTitle')}
      onBack={navigation.goBack}
      scrollable={false}
      footer={isRouteComplete && <Button label={t('common.done')} onPress={navigation.goBack} />}
    >
      <View style={styles.controls}>
        <AddressInputGroup>
          {ROUTE_POINTS.map((point) => (
            <AddressInput
              key={point}
              ref={point === activePoint ? activeInput : undefined}
              label={t(`common.${point}`)}
              placeholder={t(`passenger.places.placeholders.${point}`)}
              left={<RoutePointMark point={point} />}
              isActive={point === activePoint}
              value={(point === activePoint ? query : undefined) ?? formatPoint(point)}
              onChangeText={(text) => setTypedTexts({ ...typedTexts, [point]: text })}
              onFocus={() => navigation.setParams({ point })}
            />
          ))}
        </AddressInputGroup>
        <ChipRow>
          <Chip
            icon="map-outline"
            label={t('passenger.places.chooseOnMap')}
            onPress={chooseOnMap}
          />
          <Chip
            icon="swap-vertical"
            label={t('passenger.places.swap')}
            disabled={draftPickup ? !places.pickup : !dropoff}
            onPress={swapPoints}
          />
        </ChipRow>
      </View>
      <PlaceSuggestions query={query ?? ''} near={draftPickup} onSelect={selectPlace} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { gap: 12, paddingHorizontal: GUTTER, paddingVertical: 4 },
});
