import { accountSlice } from './account';
import { chartSlice } from './chart';
import { chatSlice } from './chat';
import { dashboardsSlice } from './dashboards';
import { drawingsSlice } from './drawings';
import { entitlementSlice } from './entitlement';
import { ledgerSlice } from './ledger';
import { newsSlice } from './news';
import { plansSlice } from './plans';
import { portfolioSlice } from './portfolio';
import { progressSlice } from './progress';
import { savedStoriesSlice } from './savedStories';
import { settingsSlice } from './settings';
import { sinceBackupSlice } from './sinceBackup';
import { visitsSlice } from './visits';

/** Everything that the device keeps. A slice listed here is loaded, saved and erased with the rest. */
export const savedSlices = [
  settingsSlice,
  accountSlice,
  entitlementSlice,
  dashboardsSlice,
  chartSlice,
  drawingsSlice,
  chatSlice,
  progressSlice,
  ledgerSlice,
  plansSlice,
  portfolioSlice,
  sinceBackupSlice,
  newsSlice,
  savedStoriesSlice,
  visitsSlice,
];
