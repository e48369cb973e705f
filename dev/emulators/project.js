import { cp, symlink, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { FUNCTIONS_DIR, ROOT_DIR } from '../setup/paths.js';
import { freePorts } from '../setup/ports.js';
import { readJson } from '../setup/readJson.js';

export const EMULATORS = ['auth', 'firestore', 'functions'];

// The CLI also listens for these. Nothing of ours calls them, so any free port will do.
const SIDE_SERVICES = ['hub', 'logging', 'eventarc', 'tasks'];

const linkFolder = (target, link) => symlink(target, link, 'junction');

async function copyFunctions(destination) {
  const filter = (file) => !/^(node_modules$|\.env)/.test(path.basename(file));
  await cp(FUNCTIONS_DIR, destination, { recursive: true, filter });
  await linkFolder(
    path.join(FUNCTIONS_DIR, 'node_modules'),
    path.join(destination, 'node_modules'),
  );
}

/**
 * Lays out a Firebase project in `dir`: firebase.json with this run's addresses, beside the server's
 * code. An `isolated` one gets a copy, which neither edits nor the developer's .env files reach.
 */
export async function writeProject(dir, { ports, isolated }) {
  const config = readJson(ROOT_DIR, 'firebase.json');
  const { emulators, firestore } = config;
  const spare = await freePorts([...SIDE_SERVICES, 'websocket']);

  for (const name of EMULATORS) emulators[name].port = ports[name];
  for (const name of SIDE_SERVICES) emulators[name].port = spare[name];
  emulators.firestore.websocketPort = spare.websocket;
  firestore.rules = path.join(ROOT_DIR, firestore.rules);
  firestore.indexes = path.join(ROOT_DIR, firestore.indexes);
  await writeFile(path.join(dir, 'firebase.json'), JSON.stringify(config));

  const functionsDir = path.join(dir, 'functions');
  await (isolated ? copyFunctions(functionsDir) : linkFolder(FUNCTIONS_DIR, functionsDir));
}
