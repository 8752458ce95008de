import type { Place, SavedPlaceKind } from '@porukam/api';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Card,
  IconButton,
  ListRow,
  QueryPlaceholder,
  Screen,
  showErrorToast,
  showToast,
  Text,
} from '../../../components';
import { formatPlace } from '../../../lib/format';
import { usePassengerNavigation } from '../../../navigation/passenger-routes';
import { useDeleteSavedPlace, useSavedPlaces } from '../../../queries/places';
import { SAVED_PLACE_ICONS, SAVED_PLACE_KINDS } from './place-icons';

export function SavedPlacesScreen() {
  const { t } = useTranslation();
  const navigation = usePassengerNavigation();
  const query = useSavedPlaces();

  return (
    <Screen title={t('passenger.savedPlaces.title')} onBack={navigation.goBack}>
      {query.data ? (
        <>
          {SAVED_PLACE_KINDS.map((kind) => (
            <SavedPlaceCard
              key={kind}
              kind={kind}
              place={query.data.find((saved) => saved.kind === kind)?.place}
            />
          ))}
          <Text variant="caption" color="textSecondary">
            {t('passenger.savedPlaces.hint')}
          </Text>
        </>
      ) : (
        <QueryPlaceholder query={query} />
      )}
    </Screen>
  );
}

function SavedPlaceCard({ kind, place }: { kind: SavedPlaceKind; place: Place | undefined }) {
  const { t } = useTranslation();
  const navigation = usePassengerNavigation();
  const deleteSavedPlace = useDeleteSavedPlace();

  function deletePlace() {
    deleteSavedPlace.mutate(kind, {
      onSuccess: () => showToast(t('passenger.savedPlaces.removed')),
      onError: showErrorToast,
    });
  }

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <ListRow
          icon={SAVED_PLACE_ICONS[kind]}
          iconTone={place ? 'accent' : 'neutral'}
          title={t(`passenger.savedPlaces.${kind}.name`)}
          subtitle={place ? formatPlace(t, place) : t('passenger.savedPlaces.notSet')}
          hasChevron={!place}
          onPress={() => navigation.navigate('SavedPlaceSearch', { kind })}
        />
      </View>
      {place && (
        <IconButton
          variant="plain"
          icon="trash-outline"
          color="textSecondary"
          label={t(`passenger.savedPlaces.${kind}.remove`)}
          loading={deleteSavedPlace.isPending}
          onPress={deletePlace}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingVertical: 6 },
  row: { flex: 1 },
});
