import { backend } from './backend';

const TAKEN = 'taken';

/**
 * Two tabs would save over each other's changes, so the tab that opened last holds the lock. The
 * tab that loses it calls `onLost`, whose result goes to the new holder's `onHandover`. Returns a
 * function that lets the lock go.
 */
export function takeTabLock({ onLost, onHandover }) {
  const channel = new BroadcastChannel(`satlight:${backend.dataSpace}:lock`);
  channel.onmessage = ({ data }) => {
    if (data !== TAKEN) return onHandover(data);
    channel.postMessage(onLost());
    channel.close();
  };
  channel.postMessage(TAKEN);
  return () => channel.close();
}
