import { randomUUID } from 'node:crypto';
import { pinoHttp } from 'pino-http';
import { serializeError } from '../createLogger.js';

/** Logs one line for each request. Headers, query strings and bodies are never logged. */
export function createRequestLogger(logger) {
  return pinoHttp({
    logger,
    quietReqLogger: true,
    customAttributeKeys: { reqId: 'requestId' },
    genReqId(_request, response) {
      const requestId = randomUUID();
      response.setHeader('X-Request-Id', requestId);
      return requestId;
    },
    wrapSerializers: false,
    serializers: {
      req: request => ({ method: request.method, path: request.originalUrl.split('?')[0] }),
      res: response => ({ statusCode: response.statusCode }),
      err: serializeError,
    },
  });
}
