import { Router } from 'express';

export const marketRoutes = Router();
