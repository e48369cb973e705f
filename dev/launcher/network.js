import { networkInterfaces } from 'node:os';

import { EMULATORS } from '../emulators/project.js';
import { ROOT_DIR } from '../setup/paths.js';
import { freePorts, LOOPBACK, requireFreePorts } from '../setup/ports.js';
import { readJson } from '../setup/readJson.js';
import { SetupError } from '../setup/setupError.js';

const { emulators } = readJson(ROOT_DIR, 'firebase.json');

export const USUAL_PORTS = {
  app: 8081,
  ...Object.fromEntries(EMULATORS.map((name) => [name, emulators[name].port])),
  simulator: 5002,
};

const isHomeNetwork = (address) => address.startsWith('192.168.');

/** This machine's addresses. A VPN or Docker adds some, so the likeliest for a phone comes first. */
function lanAddresses() {
  const addresses = Object.values(networkInterfaces())
    .flat()
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .map(({ address }) => address);
  if (addresses.length === 0) throw new SetupError('Join the network that the phone is on first.');
  return addresses.sort((a, b) => isHomeNetwork(b) - isHomeNetwork(a));
}

/** Where this run listens, and which web origins may call it. Only a phone run has a `publicHost`. */
export async function planNetwork({ forPhone, onFreePorts }) {
  if (!onFreePorts) await requireFreePorts(USUAL_PORTS);
  const { app, ...ports } = onFreePorts ? await freePorts(Object.keys(USUAL_PORTS)) : USUAL_PORTS;
  const lanHosts = forPhone ? lanAddresses() : [];
  const chosen = forPhone && process.env.REACT_NATIVE_PACKAGER_HOSTNAME;
  const publicHosts = chosen ? [chosen] : lanHosts;

  return {
    lanHosts,
    publicHost: publicHosts[0],
    appPort: app,
    ports,
    webOrigins: ['localhost', LOOPBACK, ...publicHosts].map((host) => `http://${host}:${app}`),
  };
}
