import { assistantRequestSchema, glossaryQuerySchema } from '@satlight/core/schemas/assistant';
import { Router } from 'express';

import { requireCaller } from '../accounts/entitlements.js';
import { answer } from '../assistant/answer.js';
import { glossaryAt } from '../assistant/glossary.js';
import { callerAddress, checked } from '../http/request.js';
import { sendJson, streamLines } from '../http/reply.js';

export const assistantRoutes = Router();

assistantRoutes.post('/assistant', async (req, res) => {
  const caller = await requireCaller(req);
  const request = checked(assistantRequestSchema, req.body);
  await streamLines(res, (send) => answer(request, { caller, address: callerAddress(req) }, send));
});

assistantRoutes.get('/glossary', (req, res) => {
  sendJson(req, res, glossaryAt(checked(glossaryQuerySchema, req.query).level));
});
