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
