import { execaNode } from 'execa';
import { EventEmitter, once } from 'node:events';
import { createInterface } from 'node:readline';
import { setTimeout as delay } from 'node:timers/promises';
import { z } from 'zod';

import { onShutdown } from '../setup/shutdown.js';

const CHECKER = new URL('runAlertChecks.js', import.meta.url);

/**
 * The emulator runs no schedule, so this calls the scheduled function in a process of its own: on
 * request, and with `checkSeconds` that often too. `getProcess()` gives its options.
 */
export function createAlertChecks({ checkSeconds, log }, getProcess) {
  const replies = new EventEmitter();
  let child;
  let checks = 0;
  let state = 'on';

  function startChecker() {
    const options = { nodeOptions: [], all: true, buffer: false, reject: false };
    const started = execaNode(CHECKER, { ...getProcess(), ...options });
    createInterface(started.all).on('line', log);
    started.on('message', ({ id, failure }) => replies.emit(id, failure));
    started.on('exit', () => {
      child = undefined;
      for (const id of replies.eventNames().filter(Number)) replies.emit(id, 'It stopped.');
    });
    return started;
  }

  async function check() {
    const id = `${(checks += 1)}`;
    child ??= startChecker();
    const [[failure]] = await Promise.all([once(replies, id), child.sendMessage(id)]);
    if (failure) throw new Error(`The check of alerts failed. ${failure}`);
  }

  async function keepChecking() {
    while (checkSeconds && state !== 'stopped') {
      if (state === 'on') await check().catch(({ message }) => log(message));
      await delay(checkSeconds * 1000, undefined, { ref: false });
    }
  }

  return {
    start: () => void keepChecking(),
    stop: onShutdown(() => {
      state = 'stopped';
      child?.kill();
    }),
    controls: {
      checkAlerts: { about: 'Check every alert now, and wait for the check to end.', run: check },
      setAlertChecks: {
        about: 'Turn the regular checks of alerts on or off.',
        args: { state: z.enum(['on', 'off']) },
        run: (given) => (state = given.state),
      },
    },
    reset: () => (state = 'on'),
  };
}
