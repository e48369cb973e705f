import { SetupError } from '../../setup/setupError.js';

async function call(url, options) {
  const { result, error } = await (await fetch(url, options)).json();
  if (error) throw new SetupError(error);
  return result;
}

export const listControls = (simulatorUrl) => call(`${simulatorUrl}/controls`);

export const runControl = (simulatorUrl, name, args) =>
  call(`${simulatorUrl}/controls/${encodeURIComponent(name)}`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(args),
  });

/** An object with one async method for each control of a running simulator. */
export async function connectControls(simulatorUrl) {
  const controls = await listControls(simulatorUrl);
  return Object.fromEntries(
    controls.map(({ name }) => [name, (...args) => runControl(simulatorUrl, name, args)]),
  );
}
