import { alertIdSchema, alertSchema } from '@satlight/core/schemas/alerts';
import { Router } from 'express';

import { requireDevice } from '../accounts/devices.js';
import { listAlerts, removeAlert, saveAlert } from '../alerts/alerts.js';
import { checked } from '../http/request.js';
import { sendJson } from '../http/reply.js';

export const alertRoutes = Router();

const forDevice = (handle) => async (req, res) => {
  const owner = await requireDevice(req);
  const body = { ...(await handle(owner, req)), deviceKey: owner.deviceKey };
  sendJson(req, res, body, { personal: true });
};

alertRoutes.get('/alerts', forDevice(listAlerts));

alertRoutes.post(
  '/alerts',
  forDevice((owner, { body }) =>
    saveAlert(owner, checked(alertSchema, body), checked(alertIdSchema, body).id),
  ),
);

alertRoutes.delete(
  '/alerts/:id',
  forDevice((owner, { params }) => removeAlert(owner, params.id).then(() => ({ deleted: true }))),
);
