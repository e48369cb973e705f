import { ROUTERS } from '../../functions/src/routes/index.js';

/** Every endpoint that the server routes, as in "GET news/:id". */
export const ENDPOINTS = ROUTERS.flatMap(({ stack }) => stack).flatMap(({ route }) =>
  Object.keys(route.methods).map((method) => `${method.toUpperCase()} ${route.path.slice(1)}`),
);
