export { DemoPill, Header } from './Header';
export { LeaveGuard } from './LeaveGuard';
export { AgeNotices, MarketNotices, OfflineNotice } from './Notices';
export { NotFound } from './MessagePage';
export { FixedScreen, ListScreen, Screen } from './Screen';
export { useBottomClearance } from './tabs';
