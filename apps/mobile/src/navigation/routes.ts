import type { SignInCode } from '@porukam/api';

export type AuthRoutes = {
  Phone: undefined;
  Code: Pick<SignInCode, 'phone' | 'resendAfterS'>;
};

export type RootRoutes = {
  /** The drawer around the passenger's or the driver's flow. */
  Main: undefined;
  Profile: undefined;
  DeleteAccount: undefined;
  PaymentMethods: undefined;
  CardForm: undefined;
  InviteFriends: undefined;
  BonusHistory: undefined;
  History: undefined;
  RideDetail: { orderId: string };
  SavedPlaces: undefined;
  DriverStatistics: undefined;
  DriverCar: undefined;
  About: undefined;
};

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation's way to type useNavigation.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RootRoutes {}
  }
}
