import { readFileSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { parse } from 'yaml';

export const CONTENT_DIR = fileURLToPath(new URL('../../content', import.meta.url));

const FRONT_MATTER = /^---\n([\s\S]*?)\n---(?:\n|$)/;

/** A fault in a file that editors change. Its message names the file. */
export class ContentError extends Error {
  constructor(file, fault) {
    super(`${path.relative(process.cwd(), file)}: ${fault}`);
  }
}

export const readText = (file) =>
  new TextDecoder().decode(readFileSync(file)).replaceAll('\r\n', '\n');

/** Parses YAML that came from `file` and checks it against a zod schema. */
export function parseYaml(file, text, schema) {
  try {
    return schema.parse(parse(text));
  } catch (error) {
    const faults = error.issues?.map((issue) => `${issue.path.join('.')} ${issue.message}`.trim());
    throw new ContentError(file, faults?.join('; ') ?? error.message);
  }
}

export const readYaml = (file, schema) => parseYaml(file, readText(file), schema);

/** A Markdown file's checked front matter, with the rest of the file as `body`. */
export function readMarkdown(file, schema) {
  const text = readText(file);
  const head = text.match(FRONT_MATTER);
  if (!head) throw new ContentError(file, 'it must open with front matter between --- lines');
  return { ...parseYaml(file, head[1], schema), body: text.slice(head[0].length).trim() };
}
