export const MAX_FILE_BYTES = 10_000_000;
export const FILE_TOO_LARGE = 'The file is over 10 MB, the most that Satlight reads.';

/**
 * Why a file cannot be imported as it stands. `ask` names the cause, and the message is for people.
 * A question has `options`, each with the `answer` to read the file again with. A problem with a
 * spreadsheet has its `mapping`, since other columns may mend it.
 */
export class ImportProblem extends Error {
  constructor(ask, message, details) {
    super(message);
    Object.assign(this, { ask }, details);
  }
}

export const problemAt = (line, fault) =>
  new ImportProblem(
    `line ${line}`,
    `On line ${line}, ${fault}. Correct it and import the file again.`,
  );

const LONGEST_QUOTE = 40;

export const quoted = (text) => `“${text.slice(0, LONGEST_QUOTE)}”`;

export const unreadableCell = (line, field, text) =>
  problemAt(line, text ? `the ${field} ${quoted(text)} can’t be read` : `the ${field} is empty`);
