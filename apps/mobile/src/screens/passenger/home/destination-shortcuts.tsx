import type { Place } from '@porukam/api';
import { getDistance } from 'geolib';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip, ChipRow, Divider, Notice, SkeletonRows } from '../../../components';
import { usePassengerNavigation } from '../../../navigation/passenger-routes';
import type { Coordinate } from '../../../platform';
import { useHubs, useRecentPlaces, useSavedPlaces } from '../../../queries/places';
import { useIsOnline } from '../../../stores/connection-store';
import { PLACE_ICONS, SAVED_PLACE_ICONS, SAVED_PLACE_KINDS } from '../places/place-icons';
import { RecentPlaceRow } from '../places/place-rows';

const RECENT_PLACE_COUNT = 2;
/** A recent place this close to the pickup is where the passenger already is. */
const SAME_PLACE_RADIUS_M = 100;

interface ShortcutsProps {
  onSelect: (dropoff: Place) => void;
}

/** Home, Work, and the city's stations and airport. An unset place opens its search. */
export function DestinationChips({ onSelect }: ShortcutsProps) {
  const { t } = useTranslation();
  const navigation = usePassengerNavigation();
  const { data: savedPlaces } = useSavedPlaces();
  const { data: hubs } = useHubs();

  return (
    <ChipRow>
      {SAVED_PLACE_KINDS.map((kind) => {
        const place = savedPlaces?.find((saved) => saved.kind === kind)?.place;
        const label = t(`passenger.savedPlaces.${kind}.name`);
        return (
          <Chip
            key={kind}
            icon={place || !savedPlaces ? SAVED_PLACE_ICONS[kind] : 'add'}
            label={label}
            accessibilityLabel={place ? label : t(`passenger.savedPlaces.${kind}.add`)}
            disabled={!savedPlaces}
            onPress={() =>
              place ? onSelect(place) : navigation.navigate('SavedPlaceSearch', { kind })
            }
          />
        );
      })}
      {hubs?.map((hub) => (
        <Chip
          key={`${hub.lat},${hub.lon}`}
          icon={PLACE_ICONS[hub.kind]}
          label={hub.label}
          onPress={() => onSelect(hub)}
        />
      ))}
    </ChipRow>
  );
}

export function RecentDestinations({ pickup, onSelect }: ShortcutsProps & { pickup?: Coordinate }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { data: recentPlaces, isError, isFetching, refetch } = useRecentPlaces();

  if (!recentPlaces && !isOnline) {
    return null;
  }
  if (!recentPlaces && isError) {
    const retry = { label: t('common.retry'), loading: isFetching, onPress: () => void refetch() };
    return <Notice message={t('passenger.home.recentFailed')} action={retry} />;
  }
  if (!recentPlaces) {
    return <SkeletonRows rowCount={RECENT_PLACE_COUNT} />;
  }

  const destinations = recentPlaces
    .filter(({ place }) => !pickup || getDistance(place, pickup) > SAME_PLACE_RADIUS_M)
    .slice(0, RECENT_PLACE_COUNT);
  return destinations.length === 0 ? null : (
    <View>
      {destinations.map((recentPlace, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          <RecentPlaceRow recentPlace={recentPlace} onSelect={onSelect} />
        </Fragment>
      ))}
    </View>
  );
}
