import { accountRoutes } from './account.js';
import { alertRoutes } from './alerts.js';
import { assistantRoutes } from './assistant.js';
import { courseRoutes } from './courses.js';
import { holderRoutes } from './holders.js';
import { marketRoutes } from './market.js';

export const ROUTERS = [
  marketRoutes,
  assistantRoutes,
  accountRoutes,
  alertRoutes,
  courseRoutes,
  holderRoutes,
];
