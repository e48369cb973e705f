import { USUAL_PORTS } from '../launcher/network.js';
import { LOOPBACK } from '../setup/ports.js';
import { SetupError } from '../setup/setupError.js';
import { listControls, runControl } from '../simulator/controls/client.js';

export async function run([name, ...args]) {
  const url = process.env.SIMULATOR_URL ?? `http://${LOOPBACK}:${USUAL_PORTS.simulator}`;
  const controls = await listControls(url).catch(() => {
    throw new SetupError(`No simulator answers at ${url}: start one with "npm run demo".`);
  });

  if (!name) {
    for (const { usage, about } of controls) console.log(`${usage}\n    ${about}`);
    return;
  }
  const result = await runControl(url, name, args);
  console.log(result === undefined ? 'Done.' : JSON.stringify(result, null, 2));
}
