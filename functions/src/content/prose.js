export const WORD_LIMITS = { beginner: 120, intermediate: 180, advanced: 260 };

export const LINK = /\[([^[\]]*)\]\(([^()]*)\)/g;

/** The space after a sentence. Short forms such as "Mt. Gox" and "H.R. 3633" do not end one. */
export const SENTENCE_GAP = /(?<=[.!?]["”*)]*)(?<!\b(?:Mt|vs|e\.g|i\.e|[A-Z]\.[A-Z])\.) +/;

/** The words of Satlight's own Markdown, which uses only links, bold, lists and code. */
export const plainText = (markdown) => markdown.replace(LINK, '$1').replace(/\*\*|`|\\|^- /gm, '');

export const countWords = (markdown) => plainText(markdown).match(/\S+/g)?.length ?? 0;

export const paragraphsOf = (markdown) => markdown.match(/```[\s\S]*?```|.+(?:\n.+)*/g) ?? [];

/** A formula or a list counts as one sentence, so that it is kept or dropped whole. */
export const sentencesOf = (markdown) =>
  paragraphsOf(markdown).flatMap((paragraph) =>
    paragraph.includes('\n') ? paragraph : paragraph.split(SENTENCE_GAP),
  );

/** Joins the pieces that are there. A piece that does not apply is passed as false or nothing. */
export const sentences = (...pieces) => pieces.filter(Boolean).join(' ');
export const paragraphs = (...pieces) => pieces.filter(Boolean).join('\n\n');

export const bullets = (items) => items.map((item) => `- ${item}`).join('\n');

const LIST_FORMAT = new Intl.ListFormat('en-GB');
export const listOf = (items) => LIST_FORMAT.format(items);

export const capitalise = (text) => text.charAt(0).toUpperCase() + text.slice(1);

/**
 * Makes outside text, such as a headline, show as typed instead of as Markdown, HTML or a link.
 * Square brackets become round ones, since a link's label loses the escapes on them.
 */
export const escapeMarkdown = (text) =>
  text
    .replace(/\s+/g, ' ')
    .replaceAll('[', '(')
    .replaceAll(']', ')')
    .replace(/[\\`*_~<>|@]|&(?=#?\w+;)|:(?=\/\/)|(?<=www)\./gi, '\\$&');
