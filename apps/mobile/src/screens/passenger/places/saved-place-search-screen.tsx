import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { Chip, ChipRow, Icon, Screen } from '../../../components';
import type { PassengerRoutes } from '../../../navigation/passenger-routes';
import { useOrderDraftStore } from '../../../stores/order-draft-store';
import { GUTTER } from '../../../theme';
import { AddressInput } from './address-input';
import { SAVED_PLACE_ICONS } from './place-icons';
import { PlaceSuggestions } from './place-suggestions';
import { useSelectSavedPlace } from './use-select-place';

export function SavedPlaceSearchScreen({
  route,
  navigation,
}: NativeStackScreenProps<PassengerRoutes, 'SavedPlaceSearch'>) {
  const { t } = useTranslation();
  const { kind } = route.params;
  const pickup = useOrderDraftStore((draft) => draft.pickup);
  const { selectSavedPlace, isSaving } = useSelectSavedPlace();
  const [query, setQuery] = useState('');
  const title = t(`passenger.savedPlaces.${kind}.address`);

  return (
    <Screen
      title={title}
      onBack={navigation.goBack}
      headerRight={isSaving && <ActivityIndicator aria-label={t('common.loading')} />}
      scrollable={false}
    >
      <View style={styles.controls}>
        <AddressInput
          isActive
          autoFocus
          label={title}
          placeholder={t('passenger.places.placeholders.address')}
          left={<Icon name={SAVED_PLACE_ICONS[kind]} color="accent" />}
          value={query}
          onChangeText={setQuery}
        />

        <ChipRow>
          <Chip
            icon="map-outline"
            label={t('passenger.places.chooseOnMap')}
            onPress={() => navigation.navigate('ChooseOnMap', { target: kind })}
          />
        </ChipRow>
      </View>
      <PlaceSuggestions
        query={query}
        near={pickup}
        onSelect={(place) => selectSavedPlace(kind, place)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { gap: 12, paddingHorizontal: GUTTER, paddingVertical: 4 },
});
