import { Router } from 'express';

export const assistantRoutes = Router();
