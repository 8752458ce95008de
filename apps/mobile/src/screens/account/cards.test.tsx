import { fireEvent, screen } from '@testing-library/react-native';

import { createFakePlatform } from '../../../test/fake-platform';
import { buildCard, buildErrorBody } from '../../../test/fixtures';
import { getRequests, renderScreen, server, SUPPORT_EMAIL } from '../../../test/render';
import { advanceTime, pressButton } from '../../../test/render-app';
import { CardFormScreen } from './card-form-screen';
import { PaymentMethodsScreen } from './payment-methods-screen';

jest.useFakeTimers();

describe('payment methods', () => {
  const secondCard = buildCard({ id: 'card-2', brand: 'visa', last4: '1111', isDefault: false });

  beforeEach(() => {
    server.onGet('/cards').reply(200, { items: [buildCard(), secondCard] });
  });

  test('another card can be made the default', async () => {
    server.onPost('/cards/card-2/default').reply(204);
    await renderScreen(<PaymentMethodsScreen />);

    await pressButton(/1111/);
    await pressButton('Make default');

    expect(getRequests('post', '/cards/card-2/default')).toHaveLength(1);
  });

  test('a removed card leaves the list', async () => {
    server.onDelete('/cards/card-2').reply(204);
    await renderScreen(<PaymentMethodsScreen />);
    await pressButton(/1111/);
    server.onGet('/cards').reply(200, { items: [buildCard()] });

    await pressButton('Remove card');

    expect(screen.queryByText(/1111/)).not.toBeOnTheScreen();
  });

  test('removing the card of an active order is refused with the reason', async () => {
    server.onDelete('/cards/card-1').reply(409, buildErrorBody('card_in_use'));
    await renderScreen(<PaymentMethodsScreen />);

    await pressButton(/4417/);
    await pressButton('Remove card');

    expect(screen.getByText(/This card is paying for a ride/)).toBeOnTheScreen();
  });

  test('linking is disabled offline', async () => {
    await renderScreen(<PaymentMethodsScreen />, {
      platform: createFakePlatform({ isConnected: false }),
    });

    expect(screen.getByRole('button', { name: 'Link a card' })).toBeDisabled();
  });

  test('a service with no payment provider offers no card', async () => {
    server.onGet('/config').reply(200, { supportEmail: SUPPORT_EMAIL, cardsEnabled: false });

    await renderScreen(<PaymentMethodsScreen />);

    expect(await screen.findByText('Cash only for now')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Link a card' })).not.toBeOnTheScreen();
  });
});

describe('card form', () => {
  const session = { id: 'session-1', formUrl: 'https://bank.test/form', status: 'pending' };

  beforeEach(() => {
    server.onPost('/card-sessions').reply(201, session);
    server.onGet('/card-sessions/session-1').reply(200, session);
  });

  test("the provider's form opens in a web view", async () => {
    await renderScreen(<CardFormScreen />);

    expect(await screen.findByTestId('web-view')).toHaveProp('url', session.formUrl);
  });

  test('the screen closes once the card is linked', async () => {
    const { getRoute } = await renderScreen(<CardFormScreen />);
    await advanceTime();

    server.onGet('/card-sessions/session-1').reply(200, { ...session, status: 'linked' });
    await advanceTime();

    expect(getRoute()?.name).toBe('Main');
  });

  test('a rejected card can be tried again in a new session', async () => {
    server.onGet('/card-sessions/session-1').reply(200, { ...session, status: 'rejected' });
    await renderScreen(<CardFormScreen />);
    await screen.findByText('The card was not linked');

    await pressButton('Try again');

    expect(getRequests('post', '/card-sessions')).toHaveLength(2);
  });

  test('a card beyond the limit is explained by the limit', async () => {
    server.onGet('/card-sessions/session-1').reply(200, { ...session, status: 'limit_reached' });

    await renderScreen(<CardFormScreen />);

    expect(await screen.findByText(/maximum number of cards/)).toBeOnTheScreen();
  });

  test('a session that is refused at the card limit offers no retry', async () => {
    server.onPost('/card-sessions').reply(409, buildErrorBody('card_limit_reached'));

    await renderScreen(<CardFormScreen />);

    expect(await screen.findByText('Card limit reached')).toBeOnTheScreen();
    expect(screen.queryByText('Try again')).not.toBeOnTheScreen();
  });

  test('a form that fails to load says so', async () => {
    await renderScreen(<CardFormScreen />);

    fireEvent(await screen.findByTestId('web-view'), 'error');

    expect(screen.getByText('The bank’s form did not load')).toBeOnTheScreen();
  });
});
