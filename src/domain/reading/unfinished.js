const OPEN_LINK = /\[([^[\]\n]*)(\](\([^)\s]*)?)?$/;

/** Markdown that was cut short, without the half of a link or bold mark that it ends in. */
export function closeUnfinished(markdown) {
  const text = markdown.replace(OPEN_LINK, '$1').replace(/[\s*]+$/, '');
  const boldMarks = text.slice(text.lastIndexOf('\n') + 1).split('**').length - 1;
  return boldMarks % 2 === 1 ? `${text}**` : text;
}
