import { screen } from '@testing-library/react-native';
import { createDiscoveryPage, createProfile, scriptSwipeResponse } from './fixtures/discovery.js';
import { renderApp } from './renderApp.jsx';

export const SALMA = createProfile();
export const INES = createProfile({ userId: 'ines', firstName: 'Inès' });

export function findTopCard(firstName) {
  return screen.findByRole('button', { name: new RegExp(`^${firstName}, 27`) });
}

/** renderApp, with the card of SALMA above that of INES. Adds `getSwipes()`, the bodies posted. */
export async function renderDiscover({ responses, ...options } = {}) {
  const app = await renderApp({
    responses: {
      'GET /discovery': createDiscoveryPage([SALMA, INES]),
      'POST /swipes': scriptSwipeResponse(),
      'PUT /swipes/salma': scriptSwipeResponse(),
      ...responses,
    },
    ...options,
  });
  await findTopCard('Salma');
  const getSwipes = () => app.api.getRequests('POST /swipes').map(request => request.body);
  return { ...app, getSwipes };
}
