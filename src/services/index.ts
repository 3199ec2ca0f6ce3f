export type { Services } from './services';
export { ServicesContext, useServices } from './servicesContext';
