import type { NearbyDrivers, Place } from '@porukam/api';
import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Icon,
  MapScene,
  MapTopBar,
  MenuButton,
  showToast,
  Text,
  Touchable,
} from '../../../components';
import { getCityCenter } from '../../../lib/city-zone';
import { formatPlace, useFormatters } from '../../../lib/format';
import { usePassengerNavigation } from '../../../navigation/passenger-routes';
import { usePlatform, type Coordinate } from '../../../platform';
import { useCity } from '../../../queries/account';
import {
  followGpsPosition,
  setDraftRoute,
  useOrderDraftStore,
} from '../../../stores/order-draft-store';
import { BUTTON_HEIGHT, createThemedStyles, radii } from '../../../theme';
import { useLabelledPlace } from '../places/use-labelled-place';
import { useNearbyCars } from '../use-nearby-cars';
import { DestinationChips, RecentDestinations } from './destination-shortcuts';
import { LocationNotice } from './location-notice';
import { PickupPin, usePickupPinAreaHeight } from './pickup-pin';
import { SavingsPill } from './savings-pill';
import { usePassengerLocation } from './use-passenger-location';

export function MapHomeScene() {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const styles = useStyles();
  const platform = usePlatform();
  const navigation = usePassengerNavigation();
  const isFocused = useIsFocused();
  const city = useCity();
  const location = usePassengerLocation();
  const draftPickup = useOrderDraftStore((draft) => draft.pickup);
  const pickup = useLabelledPlace(draftPickup);
  const { cars, nearbyDrivers } = useNearbyCars(isFocused ? draftPickup : undefined);
  const pinAreaHeight = usePickupPinAreaHeight();
  const [isMapMoving, setIsMapMoving] = useState(false);

  useGpsPickup(location.status === 'inside' ? location.position : undefined);
  // A map that another screen covers during a move may never report the end of that move.
  useFocusEffect(useCallback(() => setIsMapMoving(false), []));

  function searchPickup() {
    navigation.navigate('RouteSearch', { point: 'pickup' });
  }

  function selectDropoff(dropoff: Place) {
    setDraftRoute({ dropoff });
    if (!draftPickup) searchPickup();
  }

  function movePickup(center: Coordinate) {
    setIsMapMoving(false);
    setDraftRoute({ pickup: center });
  }

  function movePickupToDevice() {
    if (location.position) {
      setDraftRoute({ pickup: { ...location.position, isFromGps: true } });
    } else if (location.status === 'denied') {
      void platform.links.openSettings();
    } else {
      showToast(t('passenger.home.noPosition'));
      // Makes Android offer to turn on location services. The watch then reports the position.
      platform.location.getCurrentPosition().catch(() => undefined);
    }
  }

  function getPinCaption(drivers: NearbyDrivers | undefined) {
    if (!drivers || !draftPickup) {
      return t('common.pickup');
    }
    return drivers.driverCount > 0
      ? t('passenger.home.carsNearby', { count: drivers.driverCount })
      : t('passenger.home.noCarsNearby', { radius: formatDistance(drivers.radiusM) });
  }

  function getPinLabel() {
    if (draftPickup || isMapMoving) {
      return pickup && !isMapMoving ? formatPlace(t, pickup) : t('passenger.places.findingAddress');
    }
    return t(
      location.status === 'locating' ? 'passenger.home.locating' : 'passenger.home.setPickup',
    );
  }

  return (
    <MapScene
      map={{
        camera: { center: draftPickup ?? getCityCenter(city) },
        // The search can change the pickup, so the camera follows it again on return.
        cameraKey: String(isFocused),
        cars,
        onUserMoveStart: () => setIsMapMoving(true),
        onUserMoveEnd: movePickup,
      }}
      topBar={<MapTopBar left={<MenuButton variant="map" />} right={<SavingsPill />} />}
      overlay={
        <PickupPin
          caption={getPinCaption(nearbyDrivers)}
          label={getPinLabel()}
          onPress={searchPickup}
        />
      }
      minMapHeight={pinAreaHeight}
      onRecenter={movePickupToDevice}
    >
      {!draftPickup && <LocationNotice location={location} onEnterAddress={searchPickup} />}
      <Touchable
        aria-label={t('passenger.home.whereTo')}
        onPress={() => navigation.navigate('RouteSearch', { point: 'dropoff' })}
        style={styles.whereTo}
      >
        <Icon name="search" size={22} color="accent" />
        <Text variant="subtitle">{t('passenger.home.whereTo')}</Text>
      </Touchable>
      <DestinationChips onSelect={selectDropoff} />
      <RecentDestinations pickup={draftPickup} onSelect={selectDropoff} />
    </MapScene>
  );
}

/** Fills the pickup from `position`, also while the search is open above this scene. */
function useGpsPickup(position: Coordinate | undefined) {
  useEffect(() => {
    if (position) followGpsPosition(position);
  }, [position]);

  // Leaving the search halfway can keep a dropoff, and a swap can remove the pickup.
  useFocusEffect(
    useCallback(() => {
      setDraftRoute({ dropoff: undefined });
      if (position) followGpsPosition(position);
    }, [position]),
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  whereTo: {
    minHeight: BUTTON_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    marginTop: 4,
    paddingHorizontal: 16,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surfaceVariant,
  },
}));
