const TAGS = ['<think>', '</think>', '<thought>', '</thought>'];
const ANY_TAG = new RegExp(`(${TAGS.join('|')})`);

/** Drops the reasoning that some servers leave in the text, between tags that frames can split. */
export async function* hideReasoning(chunks) {
  let held = '';
  let isReasoning = false;

  for await (const chunk of chunks) {
    const text = held + chunk;
    const tail = text.slice(Math.max(0, text.lastIndexOf('<')));
    held = TAGS.some((tag) => tag !== tail && tag.startsWith(tail)) ? tail : '';

    for (const piece of text.slice(0, text.length - held.length).split(ANY_TAG)) {
      if (TAGS.includes(piece)) isReasoning = !piece.startsWith('</');
      else if (piece && !isReasoning) yield piece;
    }
  }
  if (held && !isReasoning) yield held;
}
