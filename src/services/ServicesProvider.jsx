import { createContext, useContext, useEffect, useState } from 'react';
import { trackDeviceStatus } from './deviceStatus.js';
import { createHttpClient } from './http/createHttpClient.js';
import { createScreenProtection } from './protection/createScreenProtection.js';
import { createSession } from './session/createSession.js';

const ServicesContext = createContext(null);

function addAppServices(services) {
  const session = createSession(services);
  return {
    ...services,
    session,
    httpClient: createHttpClient(services.config.apiUrl, session),
    screenProtection: createScreenProtection(services),
  };
}

export function ServicesProvider({ services, children }) {
  const [allServices] = useState(() => addAppServices(services));
  useEffect(() => trackDeviceStatus(services.network), [services]);
  return <ServicesContext value={allServices}>{children}</ServicesContext>;
}

/** Returns the services passed to App, plus `session`, `httpClient` and `screenProtection`. */
export function useServices() {
  return useContext(ServicesContext);
}
