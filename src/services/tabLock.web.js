import { backend } from './backend';

/**
 * Two tabs would save over each other's changes, so the tab that opened last holds the lock.
 * Calls `onLost` when another tab takes it, and returns a function that lets it go.
 */
export function takeTabLock(onLost) {
  const channel = new BroadcastChannel(`satlight:${backend.dataSpace}:lock`);
  channel.onmessage = onLost;
  channel.postMessage('taken');
  return () => channel.close();
}
