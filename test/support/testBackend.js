import { randomBytes } from 'node:crypto';

import { BACKEND_PORT_NAMES, startBackend } from '../../dev/emulators/startBackend.js';
import { freePorts } from '../../dev/setup/ports.js';
import { connectBackend } from './backendClient.js';
import { serveWebBuild } from './webBuild.js';

// A model or feed that the developer set in the shell must never be called by a test.
const SERVER_SETTING = /^(MODEL_|FEEDS?_|ASSISTANT_|WEB_ORIGINS$)|_ADAPTER$/;

const shellWithoutSettings = () =>
  Object.fromEntries(Object.entries(process.env).filter(([name]) => !SERVER_SETTING.test(name)));

/** Starts a backend on demo data, with free ports and a project id of its own. */
export async function startTestBackend({ env, ...options } = {}) {
  const web = await serveWebBuild();
  const location = {
    projectId: `demo-satlight-${randomBytes(4).toString('hex')}`,
    ports: await freePorts(BACKEND_PORT_NAMES),
    appUrl: web.url,
  };

  const logs = [];
  const backend = await startBackend({
    ...options,
    projectId: location.projectId,
    ports: location.ports,
    dataSpace: 'demo',
    isolated: true,
    webOrigins: [web.url],
    env: { ...shellWithoutSettings(), ...env },
    log(line) {
      logs.push(line);
      if (process.env.SATLIGHT_SERVER_LOG || line.includes('"ERROR"')) console.error(line);
    },
  });

  const stop = () => backend.stop().then(web.stop);
  return { ...(await connectBackend(location)), location, logs, stop };
}

/** An empty backend: the one that a parent process shares, wiped, or else a new one. */
export async function joinOrStartBackend() {
  if (!process.env.SATLIGHT_TEST_BACKEND) return startTestBackend();
  const backend = await connectBackend(JSON.parse(process.env.SATLIGHT_TEST_BACKEND));
  await backend.wipe();
  return backend;
}

/** Starts one backend for all the processes that this one goes on to start. */
export async function shareBackend() {
  process.env.SATLIGHT_TEST_BACKEND ??= JSON.stringify((await startTestBackend()).location);
}
