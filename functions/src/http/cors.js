import cors from 'cors';

import { commaList, defineSettings } from '../settings.js';

const settings = defineSettings({ WEB_ORIGINS: commaList.default([]) });

export const allowWebOrigins = cors((_req, reply) =>
  reply(null, {
    origin: settings().WEB_ORIGINS,
    allowedHeaders: ['Authorization', 'Content-Type'],
    maxAge: 7200,
  }),
);
