import { DAY_MS } from '@satlight/core/time';

const MANY_CHANGES = 5;
const OLD_BACKUP_MS = 30 * DAY_MS;
const PUT_OFF_MS = 7 * DAY_MS;

/**
 * How many changes to the portfolio no backup holds. An import is one edit, so each transaction
 * beyond those `backedUp` counts too. Release 1.0 kept only its backup's time.
 */
export function changesSinceBackup({ edits, backedUp, lastBackupAt }, transactions) {
  const day = lastBackupAt?.slice(0, 10) ?? '';
  const held = backedUp ?? transactions.filter(({ date }) => date <= day).length;
  return Math.max(edits, transactions.length - held);
}

export function isBackupDue({ changes, lastBackupAt, putOffAt }, nowMs) {
  // The distance, so that a clock that was set wrong cannot silence the reminder for long.
  if (putOffAt && Math.abs(nowMs - Date.parse(putOffAt)) < PUT_OFF_MS) return false;
  const isOld = lastBackupAt && nowMs - Date.parse(lastBackupAt) > OLD_BACKUP_MS;
  return changes >= (isOld ? 1 : MANY_CHANGES);
}
