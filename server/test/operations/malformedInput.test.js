import assert from 'node:assert/strict';
import { once } from 'node:events';
import http from 'node:http';
import { text as readText } from 'node:stream/consumers';
import { after, describe, it } from 'node:test';
import { ERROR_STATUS_BY_CODE } from '@wiama/common/errorCodes.js';
import fc from 'fast-check';
import { checksumEventHandler } from '../../src/features/account/events.js';
import { chatEventHandlers } from '../../src/features/chat/events.js';
import { connectSocket, waitForEvent } from '../support/clients.js';
import { createWoman } from '../support/factories.js';
import { insertTestCities } from '../support/insertTestCities.js';
import { listRoutes } from '../support/listRoutes.js';
import { startTestServer } from '../support/startTestServer.js';
import { UNREACHABLE_RATE_LIMITS } from '../support/unreachableRateLimits.js';
import { corruptRequest } from './support/malformedRequests.js';
import { corruptOneField, malformedJson, malformedText } from './support/malformedValues.js';
import { createScenario, listEventPayloads, listRouteInputs } from './support/validInputs.js';

const SEED = Number(process.env.MALFORMED_INPUT_SEED ?? 1);
const RUN_COUNT_PER_FIELD = Number(process.env.MALFORMED_INPUT_RUN_COUNT ?? 3);
const CURSOR_FIELD_COUNT = 3;

// The server runs in this process, so an uncaught error in it fails the test too.
const server = await startTestServer({
  config: { rateLimits: UNREACHABLE_RATE_LIMITS, trustedProxyCount: 1 },
});
await insertTestCities(server);
after(() => server.close());

let propertyCount = 0;

function assertProperty(arbitrary, fieldCount, checkValue) {
  return fc.assert(fc.asyncProperty(arbitrary, checkValue), {
    // With one seed, routes of the same shape would all receive the same values.
    seed: SEED * 1000 + propertyCount++,
    numRuns: RUN_COUNT_PER_FIELD * (fieldCount + 1),
    unbiased: true,
    endOnFailure: true,
  });
}

function countFields({ params, query, body, form, isPaged }) {
  const fieldNames = Object.keys({ ...params, ...query, ...body, ...form });
  return fieldNames.length + (isPaged ? CURSOR_FIELD_COUNT : 0);
}

// axios and fetch would repair or refuse most of these requests.
async function sendRawRequest(member, route, { params, query = {}, headers, content }) {
  const [method, pathPattern] = route.split(' ');
  const path = pathPattern.replace(/:(\w+)/g, (_match, name) => params[name]);
  const queryPairs = Object.entries(query).flatMap(([name, values]) =>
    [values].flat().map(value => `${name}=${value}`),
  );
  const request = http.request(server.url, {
    method,
    path: `${path}?${queryPairs.join('&')}`.slice(0, http.maxHeaderSize - 1024),
    headers: {
      authorization: `Bearer ${await member.getAccessToken()}`,
      'content-type': 'application/json',
      'content-length': Buffer.byteLength(content),
      ...headers,
    },
  });
  const [response] = await once(request.end(content), 'response');
  return { status: response.statusCode, body: await readText(response) };
}

// The client's encoder cannot write these payloads. In the protocol, 2 is an event and 3 its ack.
function emitRawEvent({ io: { engine } }, eventName, payloadJson) {
  return new Promise((resolve, reject) => {
    engine.once('close', reject);
    engine.on('message', function receiveAck(packet) {
      if (packet.startsWith('30')) {
        engine.off('message', receiveAck);
        resolve(JSON.parse(packet.slice(2))[0]);
      }
    });
    engine.send(`20["${eventName}",${payloadJson}]`);
  });
}

for (const role of ['member', 'moderator']) {
  describe(`malformed input from a ${role}`, () => {
    for (const route of listRoutes(server.context)) {
      it(`causes no server error in ${route}`, async () => {
        const scenario = await createScenario(server, role);
        const inputs = listRouteInputs(scenario)[route];
        assert.ok(inputs, `listRouteInputs must have the key '${route}'`);

        for (const input of inputs) {
          await assertProperty(corruptRequest(input), countFields(input), async request => {
            const { status, body } = await sendRawRequest(scenario.member, route, request);

            assert.ok(status < 500, `Status ${status}: ${body}`);
          });
        }
      });
    }

    for (const { eventName } of [...chatEventHandlers, checksumEventHandler]) {
      it(`causes no server error in ${eventName}`, async () => {
        const scenario = await createScenario(server, role);
        const socket = await connectSocket(server, scenario.member);
        const body = listEventPayloads(scenario)[eventName];
        const payloadJson = fc.oneof(
          { weight: 4, arbitrary: corruptOneField(body) },
          malformedJson,
        );

        await assertProperty(payloadJson, countFields({ body }), async json => {
          const { error } = await emitRawEvent(socket, eventName, json);

          assert.ok(!error || ERROR_STATUS_BY_CODE[error.code] < 500, error?.code);
        });
      });
    }
  });
}

describe('malformed socket traffic', () => {
  it('refuses a handshake with a malformed token as unauthorized', async () => {
    await assertProperty(fc.oneof(malformedText, fc.jsonValue()), 2, async token => {
      const connection = connectSocket(server, { getAccessToken: () => token });

      await assert.rejects(connection, ({ data }) => data.error.code === 'unauthorized');
    });
  });

  it('acks an unknown event name with not_found', async () => {
    const socket = await connectSocket(server, await createWoman(server));

    for (const eventName of ['', 'error', '__proto__', 'toString', 'message:new']) {
      assert.equal((await emitRawEvent(socket, eventName, '{}')).error.code, 'not_found');
    }
  });

  for (const packet of ['9', '2', '2{', '2[]', '2[{}]', '2["disconnect"]', '4{}', '5x-[]']) {
    it(`closes the connection that sends the packet ${packet}`, async () => {
      const socket = await connectSocket(server, await createWoman(server));
      const disconnection = waitForEvent(socket, 'disconnect');

      socket.io.engine.send(packet);

      assert.equal(await disconnection, 'transport close');
    });
  }
});
