import type { DriverProfile, FeedItem } from '@porukam/api';
import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

import { MapTopBar, MenuButton, showToast } from '../../../components';
import { useServerEvent } from '../../../lib/socket';
import { describeNewOrder } from '../shift/notification-texts';
import { CounterofferScene } from './counteroffer-scene';
import { FeedScene } from './feed-scene';
import { OfflineScene } from './offline-scene';
import { OnlineToggle } from './online-toggle';
import { useShiftControls } from './use-shift-controls';

export function DriverHome({ profile }: { profile: DriverProfile }) {
  const shift = useShiftControls();
  const isFocused = useIsFocused();
  const [counteredItem, setCounteredItem] = useState<FeedItem>();

  useServerEvent('order:new', (item) => {
    if (!isFocused) showToast(describeNewOrder(item).title, 'accent');
  });

  if (counteredItem) {
    return (
      <CounterofferScene initialItem={counteredItem} onClose={() => setCounteredItem(undefined)} />
    );
  }

  const topBar = (
    <MapTopBar
      left={<MenuButton variant="map" />}
      center={
        <OnlineToggle
          isOnline={profile.online}
          isPending={shift.isPending}
          onPress={() => shift.setOnline(!profile.online)}
        />
      }
    />
  );
  return profile.online ? (
    <FeedScene
      topBar={topBar}
      hasLocationPermission={shift.permission === 'granted'}
      onCounter={setCounteredItem}
    />
  ) : (
    <OfflineScene topBar={topBar} shift={shift} />
  );
}
