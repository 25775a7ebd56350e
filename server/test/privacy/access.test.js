import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, describe, it } from 'node:test';
import { SOCKET_EVENTS } from '@wiama/common/socketEvents.js';
import { listEventPayloads, listRouteInputs } from '../operations/support/validInputs.js';
import { addMessage } from '../support/chat.js';
import { createSocket } from '../support/clients.js';
import { listRoutes } from '../support/listRoutes.js';
import { startTestServer } from '../support/startTestServer.js';
import { UNREACHABLE_RATE_LIMITS } from '../support/unreachableRateLimits.js';
import {
  EVENTS_WITHOUT_PROFILES,
  READER_BY_ROUTE,
  ROUTES_WITHOUT_PROFILES,
} from './support/accessRoutes.js';
import { ACCESS_TABLE } from './support/accessTable.js';
import { createScenario } from './support/createScenario.js';
import { findDisclosures } from './support/findDisclosures.js';
import { addMan, matchViewer } from './support/steps.js';

const server = await startTestServer({ config: { rateLimits: UNREACHABLE_RATE_LIMITS } });
after(() => server.close());

async function applySteps(initialScenario, steps) {
  const scenario = { ...initialScenario };
  for (const runStep of steps) {
    Object.assign(scenario, await runStep(scenario));
  }
  return scenario;
}

/** Resolves to a socket that passes every event to `onEvent`, or to null if the server refuses it. */
function openSocket({ getAccessToken = () => null }, onEvent = () => {}) {
  const socket = createSocket(server, { getAccessToken }).onAny(onEvent);
  return new Promise(resolve => {
    socket.once('connect', () => resolve(socket)).once('connect_error', () => resolve(null));
  });
}

/** Makes the owner write, read, react and type in the scenario's match, if she can. */
async function emitOwnerEvents({ owner, matchId }) {
  const socket = await openSocket(owner);
  let messageId;
  for (const eventName of Object.keys(listEventPayloads({}))) {
    const payload = listEventPayloads({ matchId, messageId })[eventName];
    const ack = await socket?.emitWithAck(eventName, payload);
    messageId ??= ack?.id;
  }
}

/** Resolves to what each route and event discloses to the viewer. It omits those with nothing. */
async function collectDisclosures(scenario) {
  const contentsByName = {};
  const socket = await openSocket(scenario.viewer, (eventName, payload) => {
    (contentsByName[eventName] ??= []).push(payload);
  });
  await emitOwnerEvents(scenario);
  for (const [route, readRoute] of Object.entries(READER_BY_ROUTE)) {
    contentsByName[route] = [await readRoute(scenario)].flat();
  }
  // An ack arrives after every event that was emitted before it.
  await socket?.emitWithAck('typing:stop', { matchId: scenario.matchId });

  const entries = await Promise.all(
    Object.entries(contentsByName).map(async ([name, contents]) => [
      name,
      await findDisclosures(contents, scenario),
    ]),
  );
  return Object.fromEntries(entries.filter(([, disclosures]) => disclosures.length > 0));
}

function sortValues(listsByName) {
  return Object.fromEntries(
    Object.entries(listsByName).map(([name, list]) => [name, list.toSorted()]),
  );
}

async function sendInput(viewer, route, { params, query, body, form }) {
  const [method, pathPattern] = route.split(' ');
  const response = await viewer.http.request({
    method,
    url: pathPattern.replace(/:(\w+)/g, (_match, name) => params[name]),
    params: query,
    data: form ?? body,
    headers: form && { 'Content-Type': 'multipart/form-data' },
  });
  return response.data;
}

describe('the access table', () => {
  it('has every route', () => {
    const tableRoutes = [...Object.keys(READER_BY_ROUTE), ...ROUTES_WITHOUT_PROFILES];

    assert.deepEqual(tableRoutes.sort(), listRoutes(server.context).sort());
  });

  it('has every socket event', () => {
    const expectedNames = new Set(ACCESS_TABLE.flatMap(([, , expected]) => Object.keys(expected)));
    const eventsWithProfiles = [...expectedNames].filter(name => !(name in READER_BY_ROUTE));

    assert.deepEqual(
      [...eventsWithProfiles, ...EVENTS_WITHOUT_PROFILES].sort(),
      Object.values(SOCKET_EVENTS).sort(),
    );
  });
});

describe("a member's profile and photos", () => {
  for (const [viewerDescription, steps, expected, ownerSettings] of ACCESS_TABLE) {
    it(`are disclosed as listed to ${viewerDescription}`, async () => {
      const scenario = await applySteps(await createScenario(server, ownerSettings), steps);

      assert.deepEqual(await collectDisclosures(scenario), sortValues(expected));
    });
  }

  it('are absent from every other route, even for a match', async () => {
    const ownerScenario = await createScenario(server);

    for (const route of ROUTES_WITHOUT_PROFILES) {
      const scenario = await applySteps(ownerScenario, [addMan(), matchViewer]);
      const { viewer, owner, matchId } = scenario;
      const { id: messageId } = await addMessage(server, owner, matchId);
      const inputs = listRouteInputs({ member: viewer, partner: owner, matchId, messageId })[route];
      const bodies = await Promise.all(inputs.map(input => sendInput(viewer, route, input)));

      assert.deepEqual(await findDisclosures(bodies, scenario), [], route);
    }
  });
});

describe('an incognito member', () => {
  /** Resolves to the response bodies of each route whose input has an id of `partner`. */
  async function requestMember(viewer, partner) {
    const idPattern = new RegExp([partner.userId, ...partner.photoIds].join('|'), 'g');
    const ids = { matchId: randomUUID(), messageId: randomUUID() };
    const inputsByRoute = listRouteInputs({ member: viewer, partner, ...ids });
    const bodiesByRoute = {};
    for (const [route, [input]] of Object.entries(inputsByRoute)) {
      if (JSON.stringify(input).match(idPattern)) {
        const body = await sendInput(viewer, route, input);
        bodiesByRoute[route] = JSON.stringify(body).replace(idPattern, 'id');
      }
    }
    return bodiesByRoute;
  }

  it('gives a stranger the same responses as an unknown id', async () => {
    const ownerScenario = await createScenario(server, { isIncognito: true });
    const { viewer, owner } = await applySteps(ownerScenario, [addMan()]);
    const unknownMember = { userId: randomUUID(), photoIds: [randomUUID(), randomUUID()] };

    const bodiesByRoute = await requestMember(viewer, owner);

    assert.match(bodiesByRoute['POST /blocks'], /not_found/);
    assert.deepEqual(bodiesByRoute, await requestMember(viewer, unknownMember));
  });
});
