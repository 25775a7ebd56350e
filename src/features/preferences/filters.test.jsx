import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createErrorBody } from '../../../test/createFakeApi.js';
import { createAccount } from '../../../test/fixtures/account.js';
import { createDiscoveryPage, createProfile } from '../../../test/fixtures/discovery.js';
import { createPremiumAccount } from '../../../test/fixtures/subscription.js';
import { pressControl, renderApp } from '../../../test/renderApp.jsx';
import { emitAccountChange } from '../../../test/renderMyProfile.js';

const SAVE_ROUTE = 'PATCH /me/preferences';

async function openFilters(account = createAccount()) {
  const app = await renderApp({
    account,
    responses: { [SAVE_ROUTE]: ({ body }) => ({ ...account, preferences: body }) },
  });
  await pressControl(/^Filters/);
  await screen.findByLabelText('Distance');
  return app;
}

async function incrementSlider(label, expectedText) {
  const event = { nativeEvent: { actionName: 'increment' } };
  fireEvent(screen.getByLabelText(label), 'accessibilityAction', event);
  await waitFor(() =>
    expect(screen.getByLabelText(label)).toHaveAccessibilityValue({ text: expectedText }),
  );
}

/** Applies the filters and resolves to the request's body. */
async function applyFilters(app) {
  await pressControl('Show profiles');
  return waitFor(() => app.api.getRequests(SAVE_ROUTE)[0].body);
}

describe('Filters for a free member', () => {
  it('reloads Discover after saving the distance', async () => {
    const app = await openFilters();
    await incrementSlider('Distance', '75 km');
    app.api.setResponse('GET /discovery', createDiscoveryPage([createProfile()]));

    const { maxDistanceKm } = await applyFilters(app);

    expect(maxDistanceKm).toBe(75);
    expect(await screen.findByRole('button', { name: /^Salma, 27/ })).toBeOnTheScreen();
  });

  it('raises the maximum age when the minimum passes it', async () => {
    const app = await openFilters(createAccount({ preferences: { ageMin: 30, ageMax: 30 } }));

    await incrementSlider('Minimum age', '31');

    expect(await applyFilters(app)).toMatchObject({ ageMin: 31, ageMax: 31 });
  });

  it('keeps the draft and shows the error when saving fails', async () => {
    const app = await openFilters();
    app.api.setResponse(SAVE_ROUTE, createErrorBody('internal_error'));
    await incrementSlider('Distance', '75 km');

    await applyFilters(app);

    expect(await screen.findByText(/^Something went wrong on our side/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Distance')).toHaveAccessibilityValue({ text: '75 km' });
  });

  it('removes Retry when the member closes the sheet', async () => {
    const app = await openFilters();
    app.api.setResponse(SAVE_ROUTE, createErrorBody('internal_error'));
    await applyFilters(app);
    await screen.findByText('Retry');

    await pressControl('Close');

    await waitFor(() => expect(screen.queryAllByText('Retry').length).toBe(0));
    expect(screen.getByText(/^Something went wrong on our side/)).toBeOnTheScreen();
  });

  it('returns from a purchase unlocked, with the draft', async () => {
    const app = await openFilters();
    app.api.setResponse('PUT /me/subscription', createPremiumAccount());
    await incrementSlider('Distance', '75 km');
    await pressControl('Origins, requires Premium');

    await pressControl(/^Buy/);

    expect(await screen.findByRole('button', { name: 'Origins, Any' })).toBeOnTheScreen();
    expect(screen.getByLabelText('Distance')).toHaveAccessibilityValue({ text: '75 km' });
  });
});

describe('deal-breakers in Filters', () => {
  async function openExclusionFilters(exclusionFilters) {
    const marriagePlans = { children: 'yes', location: 'stay', work: 'either', wedding: 'small' };
    const app = await openFilters(
      createAccount({ profile: { marriagePlans }, preferences: { exclusionFilters } }),
    );
    await pressControl(/^Deal-breakers/);
    return app;
  }

  it('are saved without one that the answer makes ineffective', async () => {
    const app = await openExclusionFilters(['children', 'work', 'wedding']);

    await pressControl('Smoking', 'switch');
    await pressControl('Done');

    await screen.findByRole('button', { name: 'Deal-breakers, Children, Wedding, Smoking' });
    expect((await applyFilters(app)).exclusionFilters).toEqual(['children', 'wedding', 'smoking']);
  });

  it('are limited to three', async () => {
    await openExclusionFilters(['children', 'location', 'smoking']);

    expect(await screen.findByRole('switch', { name: 'Wedding' })).toBeDisabled();
  });

  it('follow a change that is saved while the sheet is open', async () => {
    const app = await openFilters();

    await emitAccountChange(app, createAccount({ preferences: { exclusionFilters: ['smoking'] } }));

    await screen.findByRole('button', { name: 'Deal-breakers, Smoking' });
    expect((await applyFilters(app)).exclusionFilters).toEqual(['smoking']);
  });
});

describe('the candidate count', () => {
  const COUNT_BY_DISTANCE = { 50: 0, 75: 1, 100: 6, 250: 6, 500: 100 };
  const COUNT_RESPONSES = {
    'POST /discovery/count': ({ body }) => ({
      candidateCount: COUNT_BY_DISTANCE[body.maxDistanceKm],
    }),
  };

  it("follows the draft on Filters' button", async () => {
    await renderApp({ responses: COUNT_RESPONSES });
    await pressControl('Filters');
    await screen.findByRole('button', { name: 'Apply (no profiles for now)' });

    await incrementSlider('Distance', '75 km');

    expect(await screen.findByRole('button', { name: 'Show 1 profile' })).toBeOnTheScreen();
  });

  it('is offered by an empty Discover for each wider distance that adds a profile', async () => {
    await renderApp({ responses: COUNT_RESPONSES });

    const rows = await screen.findAllByRole('button', { name: /^Within/ });

    expect(rows).toHaveLength(2);
    expect(rows[0]).toHaveAccessibleName('Within 100 km, 6 more profiles');
    expect(rows[1]).toHaveAccessibleName('Within 500 km, At least 100 more profiles');
  });

  it('loads the profiles of a wider distance in one tap', async () => {
    const app = await renderApp({
      responses: {
        ...COUNT_RESPONSES,
        [SAVE_ROUTE]: ({ body }) => createAccount({ preferences: body }),
      },
    });
    await screen.findByText('No more profiles');
    app.api.setResponse('GET /discovery', createDiscoveryPage([createProfile()]));

    await pressControl(/^Within 100 km/);

    expect(await screen.findByRole('button', { name: /^Salma, 27/ })).toBeOnTheScreen();
    expect(app.api.getRequests(SAVE_ROUTE)[0].body).toEqual({ maxDistanceKm: 100 });
  });
});

describe('Filters for a Premium member', () => {
  const filteredAccount = createPremiumAccount({ preferences: { origins: ['SN'] } });

  it('saves the picked values', async () => {
    const app = await openFilters(createPremiumAccount());
    await pressControl('Practice level, Any');

    await pressControl('Very practising', 'checkbox');
    await pressControl('Done');

    expect((await applyFilters(app)).practiceLevels).toEqual([5]);
  });

  it('saves "Also show close matches"', async () => {
    const app = await openFilters(filteredAccount);

    await pressControl('Also show close matches', 'switch');

    await screen.findByRole('switch', { checked: true });
    expect((await applyFilters(app)).useSoftFilters).toBe(true);
  });

  it('restores the defaults on Reset', async () => {
    const app = await openFilters(filteredAccount);

    await pressControl('Reset');

    await screen.findByRole('button', { name: 'Origins, Any' });
    expect(await applyFilters(app)).toMatchObject({ ageMin: 18, ageMax: 99, origins: [] });
  });

  it('sends no advanced filter after a lapse while the sheet is open', async () => {
    const app = await openFilters(filteredAccount);
    await app.waitForSocket();
    app.api.setResponse('GET /me', createAccount());

    app.sockets.emitEvent('account:changed', {});

    await screen.findByRole('button', { name: 'Origins, requires Premium' });
    expect((await applyFilters(app)).origins).toEqual([]);
  });
});
