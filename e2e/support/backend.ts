import type { DriverProfileRequest, SignUpRequest, User } from '@porukam/api';

import { callDevRoute, createApiClient, readBody, type ApiClient } from './api-client';
import { moveNorth, RYAZAN_CENTER, type Point } from './geography';

/** A signed-in user and an API client that acts as that user. */
export type Actor = { user: User; token: string; api: ApiClient; position: Point };

export type UserOptions = Partial<SignUpRequest> & { position?: Point };

export type DriverOptions = UserOptions & {
  car?: Partial<DriverProfileRequest>;
  /** How far the driver has come: each stage includes the previous ones. Defaults to `online`. */
  stage?: 'signed_up' | 'pending' | 'approved' | 'online';
};

export type DevLogin = {
  role: string;
  name: string;
  phone?: string;
  login?: string;
  password?: string;
};

/** A 1 x 1 PNG. */
export const LICENCE_PHOTO = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==',
  'base64',
);

// Each worker process has its own database, so a counter per process gives unique values.
let sequenceNumber = 0;

/** Sets up the state of one test through the API, and removes it from dispatch afterwards. */
export class Backend {
  private readonly actors: Actor[] = [];
  private readonly onlineDrivers = new Set<Actor>();

  constructor(readonly url: string) {}

  generatePhone() {
    return `+7901${String(++sequenceNumber).padStart(7, '0')}`;
  }

  async getSignInCode(phone: string) {
    const url = `${this.url}/dev/sms?${new URLSearchParams({ phone })}`;
    return (await callDevRoute<{ code: string }>(url)).code;
  }

  async listLogins() {
    return (await callDevRoute<{ items: DevLogin[] }>(`${this.url}/dev/logins`)).items;
  }

  /** Returns the token of a session whose user has not signed up. */
  async createSession(phone = this.generatePhone()) {
    return (await callDevRoute<{ token: string }>(`${this.url}/dev/sessions`, { phone })).token;
  }

  async createPassenger({ position = RYAZAN_CENTER, ...request }: UserOptions = {}) {
    const token = await this.createSession();
    const api = createApiClient(this.url, token);
    const body = { name: 'Ольга', role: 'passenger' as const, cityId: 'ryazan', ...request };
    const actor: Actor = { user: await readBody(api.POST('/me', { body })), token, api, position };
    this.actors.push(actor);
    return actor;
  }

  /** By default the driver is online, 600 m from the default pickup. */
  async createDriver({ car, stage = 'online', ...options }: DriverOptions = {}) {
    const position = moveNorth(RYAZAN_CENTER, 600);
    const driver = await this.createPassenger({
      name: 'Сергей',
      role: 'driver',
      position,
      ...options,
    });
    if (stage !== 'signed_up') {
      await submitApplication(driver, car);
    }
    if (stage === 'approved' || stage === 'online') {
      await this.approveDriver(driver);
    }
    if (stage === 'online') {
      await this.setOnline(driver);
    }
    return driver;
  }

  async approveDriver(driver: Actor) {
    await callDevRoute(`${this.url}/dev/drivers/${driver.user.id}/approve`, {});
  }

  async setOnline(driver: Actor, position = driver.position) {
    driver.position = position;
    await readBody(driver.api.PUT('/driver/presence', { body: { online: true, ...position } }));
    this.onlineDrivers.add(driver);
  }

  /** Advancing the clock makes positions stale, so the online drivers report theirs again. */
  async advanceClock(durationS: number) {
    await callDevRoute(`${this.url}/dev/clock/advance`, { durationS });
    await Promise.all([...this.onlineDrivers].map((driver) => this.setOnline(driver)));
  }

  /** Refusals are ignored: the test may have signed the user out or finished the order. */
  async cleanUp() {
    for (const { api, user } of this.actors) {
      const { data: order } = await api.GET('/orders/current');
      if (order) {
        await api.POST('/orders/{id}/cancel', { params: { path: { id: order.id } }, body: {} });
      }
      if (user.role === 'driver') {
        await api.PUT('/driver/presence', { body: { online: false } });
      }
    }
  }
}

async function submitApplication(driver: Actor, car?: Partial<DriverProfileRequest>) {
  const serialNumber = 100 + (++sequenceNumber % 900);
  const region = 62 + Math.floor(sequenceNumber / 900);
  const body = {
    carMake: 'Kia',
    carModel: 'Rio',
    carColor: 'white',
    plate: `Т${serialNumber}ЕХ${region}`,
    licenceNo: `${region}20000${serialNumber}`,
    ...car,
  };
  await readBody(driver.api.PUT('/driver/profile', { body }));

  const form = new FormData();
  form.append('photo', new Blob([LICENCE_PHOTO], { type: 'image/png' }), 'licence.png');
  await readBody(
    driver.api.PUT('/driver/profile/licence-photo', {
      body: { photo: '' },
      bodySerializer: () => form,
    }),
  );
}
