import { Router } from 'express';

export const holderRoutes = Router();
