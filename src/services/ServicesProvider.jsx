import { createContext, useContext, useEffect, useState } from 'react';
import { createAppLock } from './appLock/createAppLock.js';
import { trackDeviceStatus } from './deviceStatus.js';
import { createScreenProtection } from './protection/createScreenProtection.js';

export const ServicesContext = createContext(null);

function addAppServices(services) {
  return {
    ...services,
    appLock: createAppLock(services.session),
    screenProtection: createScreenProtection(services),
  };
}

export function ServicesProvider({ services, children }) {
  const [allServices] = useState(() => addAppServices(services));
  useEffect(() => trackDeviceStatus(services.network), [services]);
  useEffect(() => allServices.appLock.trackAppState(), [allServices]);
  return <ServicesContext value={allServices}>{children}</ServicesContext>;
}

/**
 * Returns the services passed to App, plus `appLock` and `screenProtection`.
 * AccountScope adds the `httpClient` of its account.
 */
export function useServices() {
  return useContext(ServicesContext);
}
