import { z } from 'zod';

/**
 * Declares a group of environment settings and returns their reader. They are checked on first
 * use, because the Firebase CLI first imports this code with no environment at all.
 */
export function defineSettings(shape) {
  const schema = z.object(shape);
  let values;

  return () => {
    if (values) return values;
    const given = Object.entries(process.env).filter(([, value]) => value !== '');
    const result = schema.safeParse(Object.fromEntries(given));
    if (!result.success) throw new Error(`Invalid settings:\n${z.prettifyError(result.error)}`);
    values = result.data;
    return values;
  };
}

export const commaList = z.string().transform((text) =>
  text
    .split(',')
    .map((item) => item.trim())
    .filter(Boolean),
);
