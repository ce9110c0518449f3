import { createContext, use } from 'react';

export const ServicesContext = createContext(null);

/** The platform services, and the feature services that the shell builds on them. */
export const useServices = () => use(ServicesContext);
