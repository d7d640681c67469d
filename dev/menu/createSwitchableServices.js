import mapValues from 'lodash/mapValues.js';

import { DEFAULT_MODE, SWITCHABLE_SERVICES } from './switchableServices.js';

/**
 * Returns `services` in which each switchable service delegates to the implementation that
 * `setServiceMode` last selected. Proxies are needed because the store captures its services once.
 */
export function createSwitchableServices(realServices) {
  const selectedServices = { ...realServices };

  function createProxy(serviceName) {
    return new Proxy({}, { get: (target, property) => selectedServices[serviceName][property] });
  }

  function setServiceMode(serviceName, mode) {
    const { createFake } = SWITCHABLE_SERVICES[serviceName];
    selectedServices[serviceName] =
      mode === DEFAULT_MODE ? realServices[serviceName] : createFake({ mode });
  }

  const proxies = mapValues(SWITCHABLE_SERVICES, (entry, serviceName) => createProxy(serviceName));
  return { services: { ...realServices, ...proxies }, setServiceMode };
}
