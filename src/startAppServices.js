import { checkNotifications } from './features/notifications/checkNotifications.js';
import { reportUnexpectedError } from './services/http/RequestError.js';
import { createSession } from './services/session/createSession.js';

/**
 * Registers the background task, and returns `adapters` with the session that it shares with App.
 * An entry point calls it once, because the system can start the task without mounting App.
 */
export function startAppServices(adapters) {
  const { backgroundFetch, crashReporter } = adapters;
  const services = { ...adapters, session: createSession(adapters) };
  const runTask = () =>
    checkNotifications(services).catch(error => reportUnexpectedError(crashReporter, error));
  backgroundFetch.registerTask(runTask).catch(crashReporter.recordError);
  return services;
}
