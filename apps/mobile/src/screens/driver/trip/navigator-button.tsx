import type { Place } from '@porukam/api';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Dialog, IconButton, ListRow, type IconName } from '../../../components';
import { formatPlace } from '../../../lib/format';
import { usePlatform } from '../../../platform';
import { buildNavigatorUrl, NAVIGATORS, type NavigatorId } from './navigator-links';

const ICONS: Record<NavigatorId, IconName> = {
  yandex: 'navigate',
  twoGis: 'location',
  system: 'map',
};

export function NavigatorButton({ destination }: { destination: Place }) {
  const { t } = useTranslation();
  const { links } = usePlatform();
  const [isOpen, setIsOpen] = useState(false);
  const [error, setError] = useState<string>();

  function closeDialog() {
    setIsOpen(false);
    setError(undefined);
  }

  function openNavigator(navigatorId: NavigatorId) {
    const name = t(`driver.trip.navigators.${navigatorId}`);
    links
      .openUrl(buildNavigatorUrl(navigatorId, destination))
      .then(closeDialog, () => setError(t('driver.trip.navigatorMissing', { name })));
  }

  return (
    <>
      <IconButton
        variant="tonal"
        icon="navigate"
        label={t('driver.trip.navigate')}
        onPress={() => setIsOpen(true)}
      />
      <Dialog
        visible={isOpen}
        title={t('driver.trip.navigate')}
        message={formatPlace(t, destination)}
        error={error}
        onDismiss={closeDialog}
        actions={<Button variant="neutral" label={t('common.close')} onPress={closeDialog} />}
      >
        <View>
          {NAVIGATORS.map((navigatorId) => (
            <ListRow
              key={navigatorId}
              hasChevron
              icon={ICONS[navigatorId]}
              iconTone="accent"
              title={t(`driver.trip.navigators.${navigatorId}`)}
              onPress={() => openNavigator(navigatorId)}
            />
          ))}
        </View>
      </Dialog>
    </>
  );
}
