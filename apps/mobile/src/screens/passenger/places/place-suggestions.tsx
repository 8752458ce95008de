import type { Place } from '@porukam/api';
import { Children, Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import {
  Divider,
  EmptyState,
  ErrorState,
  ListRow,
  SkeletonRows,
  useBottomPadding,
} from '../../../components';
import { getErrorMessage } from '../../../lib/error-messages';
import { formatPlace } from '../../../lib/format';
import type { Coordinate } from '../../../platform';
import { useHubs, usePlaceSearch, useRecentPlaces, useSavedPlaces } from '../../../queries/places';
import { GUTTER } from '../../../theme';
import { PLACE_ICONS, SAVED_PLACE_ICONS } from './place-icons';
import { RecentPlaceRow, SearchResultRow } from './place-rows';

interface PlaceSuggestionsProps {
  query: string;
  /** Results are ranked by, and show, their distance from this point. */
  near?: Coordinate;
  onSelect: (place: Place) => void;
}

/** The results of `query` or, while it is blank, the saved places, recent places and hubs. */
export function PlaceSuggestions({ query, near, onSelect }: PlaceSuggestionsProps) {
  const paddingBottom = useBottomPadding();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom }]}
    >
      {query.trim() ? (
        <SearchResults query={query} near={near} onSelect={onSelect} />
      ) : (
        <KnownPlaces onSelect={onSelect} />
      )}
    </ScrollView>
  );
}

function SearchResults({ query, near, onSelect }: PlaceSuggestionsProps) {
  const { t } = useTranslation();
  const { data: results, error, isFetching, refetch } = usePlaceSearch(query, near);

  if (!results && error) {
    return (
      <View style={styles.state}>
        <ErrorState
          isCompact
          message={getErrorMessage(error)}
          isRetrying={isFetching}
          onRetry={() => void refetch()}
        />
      </View>
    );
  }
  if (!results) {
    return <SkeletonRows />;
  }
  if (results.length === 0) {
    return (
      <View style={styles.state}>
        <EmptyState
          isCompact
          icon="search-outline"
          title={t('passenger.places.noResults')}
          message={t('passenger.places.noResultsHint')}
        />
      </View>
    );
  }
  return (
    <DividedRows>
      {results.map((result, index) => (
        <SearchResultRow key={index} result={result} query={query} onSelect={onSelect} />
      ))}
    </DividedRows>
  );
}

function KnownPlaces({ onSelect }: Pick<PlaceSuggestionsProps, 'onSelect'>) {
  const { t } = useTranslation();
  const { data: savedPlaces = [] } = useSavedPlaces();
  const { data: recentPlaces = [], isPending } = useRecentPlaces();
  const { data: hubs = [] } = useHubs();

  if (savedPlaces.length + recentPlaces.length + hubs.length === 0) {
    return isPending ? (
      <SkeletonRows />
    ) : (
      <View style={styles.state}>
        <EmptyState
          isCompact
          icon="search-outline"
          title={t('passenger.places.startTyping')}
          message={t('passenger.places.startTypingHint')}
        />
      </View>
    );
  }
  return (
    <DividedRows>
      {savedPlaces.map(({ kind, place }) => (
        <ListRow
          key={kind}
          icon={SAVED_PLACE_ICONS[kind]}
          iconTone="accent"
          title={t(`passenger.savedPlaces.${kind}.name`)}
          subtitle={formatPlace(t, place)}
          onPress={() => onSelect(place)}
        />
      ))}
      {recentPlaces.map((recentPlace, index) => (
        <RecentPlaceRow key={index} recentPlace={recentPlace} onSelect={onSelect} />
      ))}
      {hubs.map((hub, index) => (
        <ListRow
          key={index}
          icon={PLACE_ICONS[hub.kind]}
          title={hub.label}
          subtitle={hub.description}
          onPress={() => onSelect(hub)}
        />
      ))}
    </DividedRows>
  );
}

function DividedRows({ children }: { children: ReactNode }) {
  return Children.toArray(children).map((row, index) => (
    <Fragment key={index}>
      {index > 0 && <Divider />}
      {row}
    </Fragment>
  ));
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: GUTTER, paddingTop: 8 },
  state: { padding: 24 },
});
