import { TIERS } from '@satlight/core/tiers';
import { Router } from 'express';

import { limitsFor } from '../accounts/entitlements.js';
import { courseFor, findCourseOutline, listCourses } from '../courses/catalog.js';
import { notFound } from '../http/errors.js';
import { sendJson } from '../http/reply.js';

export const courseRoutes = Router();

courseRoutes.get('/courses', (req, res) => sendJson(req, res, listCourses()));

courseRoutes.get('/courses/:id', async (req, res) => {
  const outline = findCourseOutline(req.params.id);
  if (!outline) throw notFound('course');
  const limits = outline.premium ? await limitsFor(req) : TIERS.free;
  sendJson(req, res, courseFor(outline.id, limits), { personal: outline.premium });
});
