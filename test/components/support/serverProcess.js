// Jest cannot load the backend's modules, so this runs beside it and passes its requests on.
import { connectBackend } from '../../../dev/emulators/scratchBackend.js';
import { shutDown } from '../../../dev/setup/shutdown.js';
import { startTestBackend, warmUp } from '../../support/testBackend.js';

// A shared backend is not wiped, since the other platform's tests may be using it.
const shared = process.env.SATLIGHT_TEST_BACKEND;
const backend = await (shared ? connectBackend(JSON.parse(shared)) : startTestBackend());
await warmUp(backend);
const subscriber = await backend.newUser({ premium: true });

process.on('message', async ({ id, method = 'GET', path, body, personal }) => {
  const token = personal && subscriber.token;
  const { status, text } = await backend.request(method, path, { body, token });
  process.send({ id, status, text });
});
process.on('disconnect', () => shutDown().then(() => process.exit()));
process.send({ id: 'ready' });
