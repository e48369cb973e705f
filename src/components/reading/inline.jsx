import { createContext, useContext } from 'react';
import { Text as NativeText } from 'react-native';

import { linkTarget } from '@/domain/reading/links';

export const LinksContext = createContext(null);

// These nest inside a paragraph and take its size, so they use the bare Text.

export const Strong = ({ children }) => (
  <NativeText className="font-heavy text-ink">{children}</NativeText>
);

// Manrope has no italics.
export const Emphasis = ({ children }) => <NativeText className="font-bold">{children}</NativeText>;

export const Struck = ({ children }) => (
  <NativeText className="line-through">{children}</NativeText>
);

export const Code = ({ children }) => (
  <NativeText className="rounded bg-tint px-1 font-bold">{children}</NativeText>
);

/** A term is underlined with dots. A link that leads outside Satlight is only its words. */
export function Link({ href, children }) {
  const { stories, onOpen } = useContext(LinksContext);
  const target = linkTarget(href, stories);
  if (!target) return children;

  return (
    <NativeText
      role="link"
      className="font-bold text-brand underline web:underline-offset-[3px]"
      style={{ textDecorationStyle: target.topicId ? 'dotted' : 'solid' }}
      onPress={() => onOpen(target)}
      // A browser gives Enter only to links that have an address.
      onKeyUp={({ key }) => key === 'Enter' && onOpen(target)}
    >
      {children}
    </NativeText>
  );
}
