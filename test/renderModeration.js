import { createAccount } from './fixtures/account.js';
import { QUEUE_COUNTS } from './fixtures/moderation.js';
import { pressControl, renderApp } from './renderApp.jsx';

/** Returns a script that responds to successive claims with each of `itemLists`, then with none. */
export function scriptClaims(...itemLists) {
  return () => ({ items: itemLists.shift() ?? [] });
}

/** Opens the Moderation screen, on its Photos tab. */
export async function renderModeration(responses) {
  const app = await renderApp({
    account: createAccount({ user: { role: 'moderator' } }),
    responses: { 'GET /moderation/counts': QUEUE_COUNTS, ...responses },
  });
  await pressControl('Profile', 'tab');
  await pressControl('Moderation');
  return app;
}
