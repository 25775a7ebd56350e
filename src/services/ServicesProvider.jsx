import { createContext, useContext, useEffect, useState } from 'react';
import { trackDeviceStatus } from './deviceStatus.js';
import { createScreenProtection } from './protection/createScreenProtection.js';
import { createSession } from './session/createSession.js';

export const ServicesContext = createContext(null);

function addAppServices(services) {
  return {
    ...services,
    session: createSession(services),
    screenProtection: createScreenProtection(services),
  };
}

export function ServicesProvider({ services, children }) {
  const [allServices] = useState(() => addAppServices(services));
  useEffect(() => trackDeviceStatus(services.network), [services]);
  return <ServicesContext value={allServices}>{children}</ServicesContext>;
}

/**
 * Returns the services passed to App, plus `session` and `screenProtection`. AccountScope adds the
 * `httpClient` of its account.
 */
export function useServices() {
  return useContext(ServicesContext);
}
