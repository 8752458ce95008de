import type { Place, PlaceResult, RecentPlace } from '@porukam/api';
import { useTranslation } from 'react-i18next';

import { ListRow, Text } from '../../../components';
import { formatPlace, formatPrice, useFormatters } from '../../../lib/format';
import { PLACE_ICONS } from './place-icons';
import { splitMatches } from './split-matches';

interface PlaceRowProps {
  onSelect: (place: Place) => void;
}

export function RecentPlaceRow({
  recentPlace: { place, lastPrice },
  onSelect,
}: PlaceRowProps & { recentPlace: RecentPlace }) {
  const { t } = useTranslation();
  return (
    <ListRow
      icon="time-outline"
      title={formatPlace(t, place)}
      subtitle={
        lastPrice ? t('passenger.places.lastPrice', { price: formatPrice(lastPrice) }) : undefined
      }
      onPress={() => onSelect(place)}
    />
  );
}

/** A search result, with the parts that match `query` in bold. */
export function SearchResultRow({
  result,
  query,
  onSelect,
}: PlaceRowProps & { result: PlaceResult; query: string }) {
  const { formatDistance } = useFormatters();
  const distance = formatDistance(result.distanceM);
  return (
    <ListRow
      aria-label={[result.label, result.description, distance].filter(Boolean).join(', ')}
      icon={PLACE_ICONS[result.kind]}
      title={splitMatches(result.label, query).map(({ text, isMatch }, index) => (
        <Text key={index} variant={isMatch ? 'bodyStrong' : 'body'}>
          {text}
        </Text>
      ))}
      subtitle={result.description}
      right={
        <Text variant="caption" color="textSecondary">
          {distance}
        </Text>
      }
      onPress={() => onSelect(result)}
    />
  );
}
