import { EventEmitter } from 'node:events';
import http from 'node:http';
import { text as readText } from 'node:stream/consumers';

const emitter = new EventEmitter().setMaxListeners(0);
const requestsById = new Map();
let lastRequestId = 0;

// A form's files do not exist in a test, so the form is sent as JSON: a string for each text
// field, and `{uri, name, type}` for each file.
function serializeForm(form) {
  const entries = form
    .getParts()
    .map(({ fieldName, string, uri, name, type }) => [fieldName, string ?? { uri, name, type }]);
  return JSON.stringify(Object.fromEntries(entries));
}

/** Implements RCTNetworking, the native half of React Native's XMLHttpRequest, on Node's http. */
export const nodeNetworking = {
  addListener(eventName, listener) {
    emitter.on(eventName, listener);
    return { remove: () => emitter.off(eventName, listener) };
  },

  sendRequest(method, _name, url, headers, body, _type, _isIncremental, timeout, receiveId) {
    const requestId = ++lastRequestId;
    const emitEvent = (eventName, ...values) => emitter.emit(eventName, [requestId, ...values]);
    const emitFailure = error => emitEvent('didCompleteNetworkResponse', error.message, false);
    const isForm = body instanceof FormData;
    receiveId(requestId);

    const request = http.request(url, {
      method,
      timeout,
      agent: false,
      headers: isForm ? { ...headers, 'content-type': 'application/json' } : headers,
    });
    requestsById.set(requestId, request);
    request.on('close', () => requestsById.delete(requestId));
    request.on('error', emitFailure);
    request.on('timeout', () => emitEvent('didCompleteNetworkResponse', 'Timed out', true));
    request.on('response', response => {
      readText(response).then(responseText => {
        emitEvent('didReceiveNetworkResponse', response.statusCode, response.headers, url);
        emitEvent('didReceiveNetworkData', responseText);
        emitEvent('didCompleteNetworkResponse', '', false);
      }, emitFailure);
    });

    const content = isForm ? serializeForm(body) : (body ?? '');
    request.setHeader('content-length', Buffer.byteLength(content));
    request.end(content);
  },

  abortRequest(requestId) {
    requestsById.get(requestId)?.destroy();
  },
};

/** Prevents the pending requests from completing. Their errors would show toasts in the next test. */
export function discardPendingRequests() {
  emitter.removeAllListeners();
}
