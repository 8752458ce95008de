import type { Place, SavedPlaceKind } from '@porukam/api';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Card,
  ErrorState,
  IconButton,
  ListRow,
  Screen,
  showToast,
  SkeletonRows,
  Text,
} from '../../../components';
import { getErrorMessage } from '../../../lib/error-messages';
import { usePassengerNavigation } from '../../../navigation/passenger-routes';
import { useDeleteSavedPlace, useSavedPlaces } from '../../../queries/places';
import { showErrorToast } from '../show-error-toast';
import { SAVED_PLACE_ICONS, SAVED_PLACE_KINDS } from './place-icons';

export function SavedPlacesScreen() {
  const { t } = useTranslation();
  const navigation = usePassengerNavigation();
  const { data: savedPlaces, error, isFetching, refetch } = useSavedPlaces();

  function renderContent() {
    if (savedPlaces) {
      return (
        <>
          {SAVED_PLACE_KINDS.map((kind) => (
            <SavedPlaceCard
              key={kind}
              kind={kind}
              place={savedPlaces.find((saved) => saved.kind === kind)?.place}
            />
          ))}
          <Text variant="caption" color="textSecondary">
            {t('passenger.savedPlaces.hint')}
          </Text>
        </>
      );
    }
    return error ? (
      <ErrorState
        message={getErrorMessage(error)}
        isRetrying={isFetching}
        onRetry={() => void refetch()}
      />
    ) : (
      <SkeletonRows rowCount={SAVED_PLACE_KINDS.length} />
    );
  }

  return (
    <Screen title={t('passenger.savedPlaces.title')} onBack={navigation.goBack}>
      {renderContent()}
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
          subtitle={place?.label ?? t('passenger.savedPlaces.notSet')}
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
