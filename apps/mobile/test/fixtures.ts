import type * as Api from '@porukam/api';

export const TEST_CITY: Api.City = {
  id: 'ryazan',
  name: 'Рязань',
  nameEn: 'Ryazan',
  centerLat: 54.6292,
  centerLon: 39.7364,
  radiusKm: 15,
  currency: 'RUB',
  minFare: 120,
  timeZone: 'Europe/Moscow',
  isOpen: true,
};

export const TEST_PICKUP: Api.Place = { label: 'улица Ленина, 5', lat: 54.6292, lon: 39.7364 };
export const TEST_DROPOFF: Api.Place = { label: 'улица Есенина, 12', lat: 54.6201, lon: 39.7612 };

const ROUTE: Api.Route = { distanceM: 3100, durationS: 480, polyline: 'ov|lIo_pqFzw@_zC' };

/** An ISO time that is `seconds` after now; negative for the past. */
export function getTimeFromNow(seconds: number) {
  return new Date(Date.now() + seconds * 1000).toISOString();
}

export function buildUser(overrides?: Partial<Api.User>): Api.User {
  return {
    id: 'user-1',
    authId: 'auth-1',
    phone: '+79000000001',
    name: 'Ольга',
    role: 'passenger',
    cityId: TEST_CITY.id,
    language: 'en',
    createdAt: '2026-01-05T09:00:00Z',
    deleted: false,
    ...overrides,
  };
}

export function buildDriverSummary(overrides?: Partial<Api.DriverSummary>): Api.DriverSummary {
  return {
    id: 'driver-1',
    name: 'Сергей',
    carMake: 'Kia',
    carModel: 'Rio',
    carColor: 'white',
    plate: 'А123ВС62',
    rating: 4.92,
    ratingCount: 25,
    ...overrides,
  };
}

export function buildQuote(overrides?: Partial<Api.Quote>): Api.Quote {
  return {
    ...ROUTE,
    usesFerry: false,
    usesWinterRoad: false,
    suggestedFare: 135,
    minPrice: 120,
    maxPrice: 1350,
    availableDiscount: 0,
    bonusBalance: 0,
    ...overrides,
  };
}

/** A searching order at 200 roubles. */
export function buildOrder(overrides?: Partial<Api.Order>): Api.Order {
  return {
    id: 'order-1',
    number: 1042,
    version: 1,
    passengerId: 'user-1',
    cityId: TEST_CITY.id,
    pickup: TEST_PICKUP,
    dropoff: TEST_DROPOFF,
    ...ROUTE,
    usesFerry: false,
    usesWinterRoad: false,
    suggestedFare: 135,
    offeredPrice: 200,
    maxPrice: 1350,
    discount: 0,
    bonusSpent: 0,
    useBonus: false,
    autoAccept: false,
    paymentMethod: 'cash',
    isSwitchedToCash: false,
    isNonPaymentReported: false,
    status: 'searching',
    radiusM: 3000,
    recipientCount: 3,
    createdAt: getTimeFromNow(0),
    expiresAt: getTimeFromNow(300),
    ...overrides,
  };
}

/** An order that a driver has been assigned to at 260 roubles. */
export function buildTrip(overrides?: Partial<Api.Order>): Api.Order {
  return buildOrder({
    status: 'driver_arriving',
    version: 3,
    finalPrice: 260,
    amountDue: 260,
    driverId: 'driver-1',
    driver: buildDriverSummary({ phone: '+79000000002' }),
    passenger: { name: 'Ольга', phone: '+79000000001' },
    etaMin: 4,
    acceptedAt: getTimeFromNow(0),
    ...overrides,
  });
}

export function buildCompletedOrder(overrides?: Partial<Api.Order>): Api.Order {
  return buildTrip({
    status: 'completed',
    version: 6,
    paymentStatus: 'paid',
    driver: buildDriverSummary(),
    passenger: { name: 'Ольга' },
    finishedAt: getTimeFromNow(0),
    rateableUntil: getTimeFromNow(86_400),
    ...overrides,
  });
}

export function buildOffer(overrides?: Partial<Api.Offer>): Api.Offer {
  return {
    id: 'offer-1',
    orderId: 'order-1',
    driverId: 'driver-1',
    driver: buildDriverSummary(),
    price: 260,
    etaMin: 4,
    kind: 'counter',
    status: 'open',
    isBest: false,
    createdAt: getTimeFromNow(0),
    ...overrides,
  };
}

export function buildFeedItem(overrides?: Partial<Api.FeedItem>): Api.FeedItem {
  return {
    id: 'order-1',
    version: 1,
    pickup: TEST_PICKUP,
    dropoff: TEST_DROPOFF,
    distanceM: ROUTE.distanceM,
    durationS: ROUTE.durationS,
    usesFerry: false,
    usesWinterRoad: false,
    offeredPrice: 200,
    paymentMethod: 'cash',
    distanceToPickupM: 600,
    etaMin: 3,
    canAccept: true,
    minCounterPrice: 201,
    maxCounterPrice: 600,
    createdAt: getTimeFromNow(0),
    expiresAt: getTimeFromNow(300),
    ...overrides,
  };
}

export function buildDriverProfile(overrides?: Partial<Api.DriverProfile>): Api.DriverProfile {
  const { id, name: _name, ...car } = buildDriverSummary();
  return {
    ...car,
    userId: id,
    licenceNo: '6212345678',
    hasLicencePhoto: true,
    status: 'approved',
    online: false,
    ...overrides,
  };
}

export function buildCard(overrides?: Partial<Api.PaymentCard>): Api.PaymentCard {
  return { id: 'card-1', last4: '4417', brand: 'mir', isDefault: true, ...overrides };
}

export function buildReferrals(overrides?: Partial<Api.Referrals>): Api.Referrals {
  return {
    code: 'K7M4QX',
    link: 'porukam://invite/K7M4QX',
    downloadUrl: 'https://porukam.test/app',
    rewardAmount: 50,
    discountAmount: 50,
    availableDiscount: 0,
    bonusBalance: 0,
    inviteeCount: 0,
    invitees: [],
    ...overrides,
  };
}

export function buildErrorBody(
  code: Api.ErrorCode,
  params?: Api.ErrorBody['params'],
): Api.ErrorBody {
  return { code, message: code, params };
}

/** The body of a 422 response. */
export function buildFieldErrorBody(
  field: string,
  code: Api.FieldErrorCode,
  params?: Api.FieldError['params'],
): Api.ErrorBody {
  const fields = { [field]: { code, message: code, params } };
  return { ...buildErrorBody('validation_failed'), fields };
}
