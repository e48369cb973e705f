import { utcDate } from '@satlight/core/time';
import { XMLParser } from 'fast-xml-parser';
import Papa from 'papaparse';
import { z } from 'zod';

// Status 200 proves nothing, so every body is read through a schema, which throws if it is wrong.

/** A source asked for fewer calls. `retryAfterMs` is for how long, if it said. */
export class RateLimitError extends Error {
  constructor(retryAfterMs) {
    super('Rate limited');
    this.retryAfterMs = retryAfterMs;
  }
}

/** A number or a numeric string. Plain coercion would read "" and null as 0. */
export const numeric = z
  .union([z.number(), z.string().trim().min(1).transform(Number)])
  .pipe(z.number());

export const positive = numeric.pipe(z.number().positive());
export const nonNegative = numeric.pipe(z.number().nonnegative());
export const unixTime = positive.transform((seconds) => seconds * 1000);
export const unixDate = unixTime.transform(utcDate);
export const isoDate = z.iso.date();

/** A figure that the rest of a reply is still good without. */
export const ifReadable = (schema) => schema.optional().catch(undefined);

/** An array read by position. Sources add items at the end, so those are ignored. */
export const row = (...items) => z.tuple(items, z.unknown());

export const readJson = (text, schema) => schema.parse(JSON.parse(text));

export const readCsv = (text, schema) =>
  schema.parse(Papa.parse(text, { delimiter: ',', skipEmptyLines: true }).data);

const xmlParser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  textNodeName: 'text',
  alwaysCreateTextNode: true,
  isArray: (_name, _path, _isLeaf, isAttribute) => !isAttribute,
  parseTagValue: false,
  trimValues: false,
  processEntities: false,
});

/** Every element reads as a list of `{ text, ...attributes, ...children }`, entities undecoded. */
export const readXml = (text, schema) => schema.parse(xmlParser.parse(text.trim(), true));

/** The first of an XML element's occurrences. */
export const element = (shape) => row(z.object(shape)).transform(([first]) => first);
