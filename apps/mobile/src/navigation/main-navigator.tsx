import { createDrawerNavigator } from '@react-navigation/drawer';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useWindowDimensions } from 'react-native';
import { useTranslation } from 'react-i18next';

import { useUser } from '../queries/account';
import { AboutScreen } from '../screens/account/about-screen';
import { BonusHistoryScreen } from '../screens/account/bonus-history-screen';
import { CardFormScreen } from '../screens/account/card-form-screen';
import { DeleteAccountScreen } from '../screens/account/delete-account-screen';
import { DrawerMenu } from '../screens/account/drawer-menu';
import { HistoryScreen } from '../screens/account/history-screen';
import { InviteFriendsScreen } from '../screens/account/invite-friends-screen';
import { PaymentMethodsScreen } from '../screens/account/payment-methods-screen';
import { ProfileScreen } from '../screens/account/profile-screen';
import { RideDetailScreen } from '../screens/account/ride-detail-screen';
import { DriverShift } from '../screens/driver/driver-shift';
import { StatisticsScreen } from '../screens/driver/statistics-screen';
import { VehicleScreen } from '../screens/driver/vehicle-screen';
import { radii, useTheme } from '../theme';
import { DriverFlow } from './driver-flow';
import { NavigationRoot } from './navigation-root';
import { PassengerFlow, SavedPlacesFlow } from './passenger-flow';
import type { RootRoutes } from './routes';
import { SessionEffects } from './session-effects';

const MAX_DRAWER_WIDTH = 320;
const MIN_VISIBLE_CONTENT_WIDTH = 56;

const Stack = createNativeStackNavigator<RootRoutes>();
const Drawer = createDrawerNavigator<{ Home: undefined }>();

export function MainNavigator() {
  const { role } = useUser();
  return (
    <NavigationRoot>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Main" component={MainDrawer} />
        <Stack.Screen name="Profile" component={ProfileScreen} />
        <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
        <Stack.Screen name="PaymentMethods" component={PaymentMethodsScreen} />
        <Stack.Screen name="CardForm" component={CardFormScreen} />
        <Stack.Screen name="InviteFriends" component={InviteFriendsScreen} />
        <Stack.Screen name="BonusHistory" component={BonusHistoryScreen} />
        <Stack.Screen name="History" component={HistoryScreen} />
        <Stack.Screen name="RideDetail" component={RideDetailScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
        {role === 'passenger' ? (
          <Stack.Screen name="SavedPlaces" component={SavedPlacesFlow} />
        ) : (
          <>
            <Stack.Screen name="DriverStatistics" component={StatisticsScreen} />
            <Stack.Screen name="DriverCar" component={VehicleScreen} />
          </>
        )}
      </Stack.Navigator>
      <SessionEffects />
      {role === 'driver' && <DriverShift />}
    </NavigationRoot>
  );
}

function MainDrawer() {
  const { t } = useTranslation();
  const { role, cityId } = useUser();
  const { colors } = useTheme();
  const { width } = useWindowDimensions();

  return (
    <Drawer.Navigator
      key={cityId}
      drawerContent={(props) => <DrawerMenu {...props} />}
      screenOptions={{
        headerShown: false,
        drawerType: 'front',
        overlayColor: colors.backdrop,
        overlayAccessibilityLabel: t('account.drawer.closeMenu'),
        drawerStyle: {
          width: Math.min(MAX_DRAWER_WIDTH, width - MIN_VISIBLE_CONTENT_WIDTH),
          borderTopRightRadius: radii.sheet,
          borderBottomRightRadius: radii.sheet,
          overflow: 'hidden',
        },
      }}
    >
      <Drawer.Screen name="Home" component={role === 'passenger' ? PassengerFlow : DriverFlow} />
    </Drawer.Navigator>
  );
}
