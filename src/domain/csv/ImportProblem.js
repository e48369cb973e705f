export const ASK_DATE_ORDER = 'day or month first';

/** Why a file cannot be imported as it stands. `ask` names the cause; the message is for people. */
export class ImportProblem extends Error {
  constructor(ask, message) {
    super(message);
    this.ask = ask;
  }
}

export const problemAt = (line, fault) =>
  new ImportProblem(
    `line ${line}`,
    `On line ${line}, ${fault}. Correct it and import the file again.`,
  );

const LONGEST_QUOTE = 40;

export const unreadableCell = (line, field, text) =>
  problemAt(
    line,
    text ? `the ${field} “${text.slice(0, LONGEST_QUOTE)}” can’t be read` : `the ${field} is empty`,
  );
