import { Counter, Histogram, Registry } from 'prom-client';
import { ApiError } from '../http/ApiError.js';

// nginx logs this status for a request that its client abandoned.
const CLIENT_CLOSED_STATUS = 499;

/** Creates the metrics that this process counts. No label takes a value from a member. */
export function createMetrics() {
  const registry = new Registry();
  const requestDurations = new Histogram({
    name: 'wiama_http_request_duration_seconds',
    help: 'Duration of HTTP requests.',
    labelNames: ['method', 'route', 'status'],
    registers: [registry],
  });
  const signInFailures = new Counter({
    name: 'wiama_sign_in_failures_total',
    help: 'Failed sign-ins, by error code.',
    labelNames: ['code'],
    registers: [registry],
  });
  const jobFailures = new Counter({
    name: 'wiama_job_failures_total',
    help: 'Failed attempts of jobs.',
    labelNames: ['queue'],
    registers: [registry],
  });

  return {
    registry,
    /** Express middleware. `route` is the pattern, because a path can hold a member's id. */
    measureRequest(request, response, next) {
      const stopTimer = requestDurations.startTimer({ method: request.method });
      response.once('close', () => {
        const status = response.writableEnded ? response.statusCode : CLIENT_CLOSED_STATUS;
        stopTimer({ route: request.route?.path ?? 'none', status });
      });
      next();
    },
    countSignInFailure(error) {
      signInFailures.inc({ code: error instanceof ApiError ? error.code : 'server_error' });
    },
    countJobFailure: queue => jobFailures.inc({ queue }),
  };
}
