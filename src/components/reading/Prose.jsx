import { createElement, Fragment } from 'react';
import { View } from 'react-native';
import { useMarkdown } from 'react-native-marked';

import { Divider } from '@/components/ui';

import { Callout, Formula, Heading, List, SizeContext, Table, Words } from './blocks';
import { Code, Emphasis, Link, LinksContext, Strong, Struck } from './inline';

// Parts are known by position. The library's own keys change at each parse, which would rebuild
// every paragraph of an answer for each streamed word.
const inOrder = (parts) => createElement(Fragment, null, ...[parts].flat());

const renderer = {
  paragraph: inOrder,
  listItem: inOrder,
  text: (parts) => (Array.isArray(parts) ? <Words>{inOrder(parts)}</Words> : parts),
  heading: (parts) => <Heading>{inOrder(parts)}</Heading>,
  blockquote: (parts) => <Callout>{inOrder(parts)}</Callout>,
  code: (text) => <Formula text={text} />,
  list: (ordered, items, _listStyle, _textStyle, start) => (
    <List items={items} start={ordered ? start : undefined} />
  ),
  table: (header, rows) => <Table rows={[header, ...rows].map((cells) => cells.map(inOrder))} />,
  hr: () => <Divider />,
  link: (parts, href) => <Link href={href}>{inOrder(parts)}</Link>,
  strong: (parts) => <Strong>{inOrder(parts)}</Strong>,
  em: (parts) => <Emphasis>{inOrder(parts)}</Emphasis>,
  del: (parts) => <Struck>{inOrder(parts)}</Struck>,
  codespan: (text) => <Code>{text}</Code>,
  html: (text) => <Words>{text}</Words>,
  escape: (text) => text,
  br: () => '\n',
  // Loading a picture would tell its host who is reading.
  image: () => null,
  linkImage: () => null,
};

/** Draws Markdown, and hands each pressed link's target to `onOpen`. */
export function Prose({ text, size = 'regular', stories, onOpen }) {
  const blocks = useMarkdown(text, { renderer });
  return (
    <SizeContext value={size}>
      <LinksContext value={{ stories, onOpen }}>
        <View className="gap-3">{inOrder(blocks)}</View>
      </LinksContext>
    </SizeContext>
  );
}
