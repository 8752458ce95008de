import { MapHost, MenuButton, QueryPlaceholder, Screen } from '../components';
import { useDriverProfile } from '../queries/driver';
import { useCurrentOrder } from '../queries/orders';
import { ApplicationStatusScreen } from '../screens/driver/application/application-status-screen';
import { OnboardingScreen } from '../screens/driver/application/onboarding-screen';
import { DriverHome } from '../screens/driver/home/driver-home';
import { ActiveTripScene } from '../screens/driver/trip/active-trip-scene';
import { CancelledTripScene } from '../screens/driver/trip/cancelled-trip-scene';
import { TripSummaryScreen } from '../screens/driver/trip/trip-summary-screen';

/** The current order selects the screen; without one, the driver's approval status does. */
export function DriverFlow() {
  const order = useCurrentOrder();
  const profileQuery = useDriverProfile();
  const profile = profileQuery.data;

  if (order?.status === 'completed') {
    return <TripSummaryScreen order={order} />;
  }
  if (order) {
    const Scene = order.status === 'cancelled' ? CancelledTripScene : ActiveTripScene;
    return (
      <MapHost>
        <Scene key={order.id} order={order} />
      </MapHost>
    );
  }
  if (profile === undefined) {
    return (
      <Screen title="" headerLeft={<MenuButton />}>
        <QueryPlaceholder query={profileQuery} />
      </Screen>
    );
  }
  if (profile?.status === 'approved') {
    return (
      <MapHost>
        <DriverHome profile={profile} />
      </MapHost>
    );
  }
  if (profile === null || (profile.status === 'pending' && !profile.hasLicencePhoto)) {
    return <OnboardingScreen profile={profile} />;
  }
  return <ApplicationStatusScreen profile={profile} />;
}
