import { SERVER_TIME_HEADER } from '@satlight/core/time';
import { DEVICE_HEADER } from '@satlight/core/schemas/account';
import cors from 'cors';

import { commaList, defineSettings } from '../settings.js';

const settings = defineSettings({ WEB_ORIGINS: commaList.default([]) });

export const allowWebOrigins = cors((_req, reply) =>
  reply(null, {
    origin: settings().WEB_ORIGINS,
    allowedHeaders: ['Authorization', 'Content-Type', DEVICE_HEADER],
    exposedHeaders: SERVER_TIME_HEADER,
    maxAge: 7200,
  }),
);
