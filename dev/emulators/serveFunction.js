// Serves the function on loopback, on the HTTP server that Cloud Functions itself runs.
import { http } from '@google-cloud/functions-framework';
import { getTestServer } from '@google-cloud/functions-framework/testing';

import { api } from '../../functions/index.js';

http('api', api);
const server = getTestServer('api');

// The emulator's address for the function, so that the app cannot tell the two apart.
const prefix = `/${process.env.GCLOUD_PROJECT}/us-central1/api`;
server.prependListener('request', (req) => (req.url = req.url.replace(prefix, '') || '/'));
// A busy client can be late to notice that an idle connection was closed.
server.keepAliveTimeout = 0;
server.listen(process.env.PORT, '127.0.0.1', () => console.log('The function is listening.'));
