import { LEVELS } from '@satlight/core/levels';
import path from 'node:path';
import { z } from 'zod';

import { CONTENT_DIR, readYaml } from '../../content/files.js';
import { oncePerKey } from '../../cache/derive.js';

/** The reader of a file in content/assistant, which is parsed on first use. */
export const assistantContent = (name, shape) =>
  oncePerKey(() =>
    readYaml(path.join(CONTENT_DIR, 'assistant', `${name}.yaml`), z.strictObject(shape)),
  );

/** Wording for each level. One string serves all three. */
export const levelledText = z.union([
  z.string().transform((text) => Object.fromEntries(LEVELS.map((level) => [level, text]))),
  z.record(z.enum(LEVELS), z.string()),
]);
