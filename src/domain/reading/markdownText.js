import { lexer } from 'marked';

const textOf = (tokens, separator = '') => tokens.map(tokenText).filter(Boolean).join(separator);

const listText = ({ items, ordered, start }) =>
  items
    .map((item, index) => `${ordered ? `${start + index}.` : '•'} ${textOf(item.tokens, '\n')}`)
    .join('\n');

const tableText = ({ header, rows }) =>
  [header, ...rows].map((cells) => textOf(cells, ', ')).join('\n');

function tokenText(token) {
  if (token.type === 'list') return listText(token);
  if (token.type === 'table') return tableText(token);
  if (token.type === 'blockquote') return textOf(token.tokens, '\n\n');
  if (token.type === 'br') return '\n';
  if (token.type === 'image') return '';
  return token.tokens ? textOf(token.tokens) : token.text;
}

/** Markdown as the words that a reader sees, to copy or to speak. */
export const plainText = (markdown) => textOf(lexer(markdown), '\n\n');

const OPEN_LINK = /\[([^[\]\n]*)(\](\([^)\s]*)?)?$/;

/** Markdown that was cut short, without the half of a link or bold mark that it ends in. */
export function closeUnfinished(markdown) {
  const text = markdown.replace(OPEN_LINK, '$1').replace(/[\s*]+$/, '');
  const boldMarks = text.slice(text.lastIndexOf('\n') + 1).split('**').length - 1;
  return boldMarks % 2 === 1 ? `${text}**` : text;
}
