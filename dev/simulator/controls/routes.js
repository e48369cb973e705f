import { Router } from 'express';
import { z } from 'zod';

function usageOf(name, { args = {} }) {
  const words = Object.entries(args).map(([arg, schema]) =>
    schema.safeParse(undefined).success ? `[${arg}]` : `<${arg}>`,
  );
  return [name, ...words].join(' ');
}

/**
 * Serves controls of the form `{ about, args, run }`. `args` maps each argument's name to its zod
 * schema, in order; a call posts their values as a JSON array.
 */
export function controlRoutes(controls) {
  const routes = Router();

  routes.get('/', (_req, res) => {
    const result = Object.entries(controls).map(([name, control]) => ({
      name,
      usage: usageOf(name, control),
      about: control.about,
    }));
    res.json({ result });
  });

  routes.post('/:name', async ({ params: { name }, body }, res) => {
    if (!Object.hasOwn(controls, name)) {
      return res.status(404).json({ error: `There is no control named ${name} in this run.` });
    }
    const { args = {}, run } = controls[name];
    const names = Object.keys(args);
    const refuse = (why) =>
      res.status(400).json({ error: `${why}\nUsage: ${usageOf(name, controls[name])}` });

    if (!Array.isArray(body) || body.length > names.length) return refuse('Wrong arguments.');
    const given = Object.fromEntries(names.map((arg, index) => [arg, body[index] ?? undefined]));
    const { data, error } = z.object(args).safeParse(given);
    if (error) return refuse(z.prettifyError(error));
    res.json({ result: await run(data) });
  });

  return routes.use((error, _req, res, _next) => res.status(500).json({ error: error.message }));
}
