import { createContext, useContext } from 'react';

const ServicesContext = createContext(null);

export function ServicesProvider({ services, children }) {
  return <ServicesContext value={services}>{children}</ServicesContext>;
}

/** @returns {import('./interfaces').Services} */
export function useServices() {
  return useContext(ServicesContext);
}
