import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createErrorBody } from '../../../test/createFakeApi.js';
import { createAccount } from '../../../test/fixtures/account.js';
import { CITY_SEARCH_RESPONSE } from '../../../test/fixtures/profile.js';
import { pressControl, renderApp } from '../../../test/renderApp.jsx';

const ONBOARDING_USER = { status: 'onboarding' };

function openLocationStep() {
  const findPosition = jest.fn(async () => ({ lat: 45.757812, lng: 4.832011 }));
  return renderApp({
    account: createAccount({ user: ONBOARDING_USER, profile: { city: null } }),
    services: { location: { findPosition } },
    responses: {
      'GET /cities': CITY_SEARCH_RESPONSE,
      'PATCH /me/profile': createAccount({ user: ONBOARDING_USER }),
    },
  });
}

async function searchCity(query) {
  fireEvent.changeText(await screen.findByLabelText('City or village name'), query);
}

async function waitForSavedLocation({ api }) {
  await waitFor(() => expect(api.getRequests('PATCH /me/profile')).toHaveLength(1));
  return api.getRequests('PATCH /me/profile')[0].body;
}

describe('the location step', () => {
  it('snaps the position before sending it', async () => {
    const app = await openLocationStep();

    await pressControl('Use my location');

    expect(await waitForSavedLocation(app)).toEqual({ lat: 45.765, lng: 4.838 });
  });

  it('saves the position on Retry after a timeout', async () => {
    const app = await openLocationStep();
    app.services.location.findPosition.mockResolvedValueOnce(null);
    await pressControl('Use my location');

    await pressControl('Retry');

    expect(await waitForSavedLocation(app)).toEqual({ lat: 45.765, lng: 4.838 });
  });

  it('saves a chosen city after a timeout', async () => {
    const app = await openLocationStep();
    app.services.location.findPosition.mockResolvedValueOnce(null);
    await pressControl('Use my location');
    await screen.findByText('Location not found');
    await pressControl('Choose a city');
    await searchCity('saint');

    await pressControl('Saint-Galmier, Near Saint-Étienne, France');

    expect(await waitForSavedLocation(app)).toEqual({ cityId: 2980052 });
  });

  it('keeps the saved city in view after a timeout', async () => {
    const app = await openLocationStep();
    await pressControl('Use my location');
    await screen.findByText('Lyon');
    app.services.location.findPosition.mockResolvedValueOnce(null);

    await pressControl('Use my location');

    await screen.findByText('Location not found');
    expect(screen.getByText('Lyon')).toBeOnTheScreen();
  });

  it('ignores a position that arrives after a city is chosen', async () => {
    const app = await openLocationStep();
    let resolvePosition;
    app.services.location.findPosition.mockReturnValue(
      new Promise(resolve => {
        resolvePosition = resolve;
      }),
    );
    await pressControl('Use my location');
    await pressControl('Choose a city');
    await searchCity('saint');
    await pressControl('Saint-Étienne, France');
    await screen.findByText('The city that others see');

    resolvePosition({ lat: 48.85, lng: 2.35 });

    await pressControl('Continue');
    await screen.findByLabelText('Step 6 of 6');
    expect(await waitForSavedLocation(app)).toEqual({ cityId: 2980291 });
  });

  it('reads no position when the permission is denied', async () => {
    const app = await openLocationStep();
    app.services.permissions.requestPermission.mockResolvedValue('denied');

    await pressControl('Use my location');

    await screen.findByText('Location not shared');
    expect(app.services.location.findPosition).not.toHaveBeenCalled();
  });

  it('opens the system settings when the permission is blocked', async () => {
    const app = await openLocationStep();
    app.services.permissions.requestPermission.mockResolvedValue('blocked');
    await pressControl('Use my location');

    await pressControl('Open settings');

    expect(app.services.permissions.openSettings).toHaveBeenCalledTimes(1);
  });

  it('lists the cities on Retry after a failed search', async () => {
    const app = await openLocationStep();
    app.api.setResponse('GET /cities', createErrorBody('internal_error'));
    await pressControl('Choose a city');
    await searchCity('saint');
    await screen.findByText('We couldn’t load this');
    app.api.setResponse('GET /cities', CITY_SEARCH_RESPONSE);

    await pressControl('Retry');

    expect(await screen.findByText('Saint-Galmier')).toBeOnTheScreen();
  });
});
