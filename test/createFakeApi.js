import express from 'express';
import { ERROR_STATUS_BY_CODE } from '@wiama/common/errorCodes.js';

/** The body of an error response or error ack. The fake API sends it with the code's status. */
export function createErrorBody(code, fields) {
  return { error: { code, message: `Scripted ${code}`, fields } };
}

/** The script of a request that stays pending. */
export const withholdResponse = () => new Promise(() => {});

/** Returns a `script` whose request stays pending until `sendResponse(body)` is called. */
export function createDelayedResponse() {
  let sendResponse;
  const response = new Promise(resolve => {
    sendResponse = resolve;
  });
  return { script: () => response, sendResponse };
}

/** Creates the in-memory Express stand-in. It returns scripted responses and holds no rules. */
export function createFakeApi() {
  const responses = new Map();
  const requests = [];

  const app = express().use(express.json(), async (expressRequest, response) => {
    const { method, path, query, body, headers } = expressRequest;
    const request = { route: `${method} ${path}`, query: { ...query }, body, headers };
    requests.push(request);
    const script = responses.get(request.route) ?? createErrorBody('not_found');
    const responseBody = typeof script === 'function' ? await script(request) : script;
    response.status(ERROR_STATUS_BY_CODE[responseBody.error?.code] ?? 200).json(responseBody);
  });

  return {
    app,
    /** Scripts `route`, such as 'GET /me', with a body or with a function of the request. */
    setResponse: (route, script) => responses.set(route, script),
    /** Returns `{query, body, headers}` for each request that `route` has received. */
    getRequests: route => requests.filter(request => request.route === route),
  };
}
