import { postJson } from '../fakes/postJson';
import { host, ports } from './localServers';

const STORE_URL = `http://${host}:${ports.simulator}/fake-store`;

export const billingAdapter = {
  notice: 'Test billing. Nothing is charged.',
  manageUrl: `${STORE_URL}/manage`,
  getPlans: () => postJson(`${STORE_URL}/plans`),
  purchase: (planId) => postJson(`${STORE_URL}/purchase`, { planId }),
  restore: () => postJson(`${STORE_URL}/entitlement`),
  getEntitlement: () => postJson(`${STORE_URL}/entitlement`),
};
