import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { DRIVER, mockDriverProfile, renderDriverFlow } from '../../../../test/driver';
import { createFakePlatform } from '../../../../test/fake-platform';
import { buildDriverProfile, buildFieldErrorBody } from '../../../../test/fixtures';
import {
  emitServerEvent,
  getRequestBodies,
  getRequests,
  renderScreen,
  server,
} from '../../../../test/render';
import { pressButton } from '../../../../test/render-app';
import { VehicleScreen } from '../vehicle-screen';

jest.useFakeTimers();

const PROFILE_URL = '/driver/profile';
const PHOTO_URL = '/driver/profile/licence-photo';
const PENDING_PROFILE = buildDriverProfile({ status: 'pending' });

describe('onboarding', () => {
  async function fillApplication() {
    const platform = createFakePlatform();
    const image = { uri: 'file:///licence.jpg', file: new Blob(['photo']) };
    platform.pickImage.mockResolvedValue({ status: 'picked', image });
    await renderDriverFlow({ profile: null, platform });
    fireEvent.changeText(await screen.findByLabelText('Make'), ' Kia ');
    fireEvent.changeText(screen.getByLabelText('Model'), 'Rio');
    fireEvent.changeText(screen.getByLabelText('Plate'), 'a123bc62');
    fireEvent.press(screen.getByRole('radio', { name: 'White' }));
    fireEvent.changeText(screen.getByLabelText('Licence number'), '62 12 345678');
    await pressButton('Camera');
    await screen.findByLabelText('Licence photo');
  }

  beforeEach(() => {
    server.onPut(PROFILE_URL).reply(200, { ...PENDING_PROFILE, hasLicencePhoto: false });
    server.onPut(PHOTO_URL).reply(200, PENDING_PROFILE);
  });

  test('sends the details and the photo, then shows "Pending approval"', async () => {
    await fillApplication();

    await pressButton('Send for approval');

    await screen.findByText('Pending approval');
    expect(getRequestBodies('put', PROFILE_URL)).toEqual([
      {
        carMake: 'Kia',
        carModel: 'Rio',
        carColor: 'white',
        plate: 'a123bc62',
        licenceNo: '62 12 345678',
      },
    ]);
  });

  test('an empty form marks every field and sends nothing', async () => {
    await renderDriverFlow({ profile: null });

    await pressButton('Send for approval');

    expect(await screen.findAllByText('Fill in this field')).toHaveLength(4);
    expect(screen.getByText('Choose a colour')).toBeOnTheScreen();
    expect(screen.getByText('Add a photo of your licence')).toBeOnTheScreen();
    expect(getRequests('put', PROFILE_URL)).toEqual([]);
  });

  test('a refused photo keeps the typed details', async () => {
    server.onPut(PHOTO_URL).reply(422, buildFieldErrorBody('photo', 'not_an_image'));
    await fillApplication();

    await pressButton('Send for approval');

    await screen.findByText(/JPEG/);
    expect(screen.getByLabelText('Plate')).toHaveDisplayValue('a123bc62');
  });

  test('a denied camera points to the gallery', async () => {
    const { platform } = await renderDriverFlow({ profile: null });
    platform.pickImage.mockResolvedValue({ status: 'denied' });

    await pressButton('Camera');

    expect(await screen.findByText(/Allow the camera in Settings/)).toBeOnTheScreen();
  });
});

describe("the operator's decision", () => {
  test.each([
    [{ status: 'approved' }, 'You are offline'],
    [{ status: 'pending', statusReason: 'Blurred' }, 'Application rejected'],
    [{ status: 'suspended', statusReason: 'Low rating' }, 'Account suspended'],
  ] as const)('%j shows "%s" live', async (decision, expectedTitle) => {
    await renderDriverFlow({ profile: PENDING_PROFILE });
    await screen.findByText('Pending approval');
    mockDriverProfile(buildDriverProfile(decision));

    await emitServerEvent('account:changed', { resource: 'driver_profile' });

    expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
  });
});

describe('My car', () => {
  async function renderChangedForm() {
    mockDriverProfile(buildDriverProfile());
    const result = await renderScreen(<VehicleScreen />, { user: DRIVER });
    fireEvent.changeText(await screen.findByLabelText('Model'), 'K5');
    return result;
  }

  test('saves without a new photo and goes back', async () => {
    server.onPut(PROFILE_URL).reply(200, buildDriverProfile({ carModel: 'K5' }));
    const { getRoute } = await renderChangedForm();

    await pressButton('Save');

    await waitFor(() => expect(getRoute()?.name).toBe('Main'));
  });

  test('stays open when the server refuses the plate', async () => {
    server.onPut(PROFILE_URL).reply(422, buildFieldErrorBody('plate', 'invalid_plate'));
    const { getRoute } = await renderChangedForm();

    await pressButton('Save');

    await screen.findByText('Check the marked fields');
    expect(getRoute()?.name).toBe('Subject');
  });

  test('asks before discarding changes', async () => {
    await renderChangedForm();

    await pressButton('Back');

    expect(await screen.findByText('Discard the changes?')).toBeOnTheScreen();
  });
});
