import { Chat, defaultTheme } from '@flyerhq/react-native-chat-ui';
import { memo, useContext, useRef } from 'react';
import { View } from 'react-native';

import { GradientFill, Text } from '@/components/ui';

import { Answer } from '../answer/Answer';
import { AnchorContext, AnchoredScroll } from './AnchoredScroll';
import { NextSteps } from './NextSteps';

const USER = { id: 'user' };
const THEME = { ...defaultTheme, colors: { ...defaultTheme.colors, background: 'transparent' } };

const toChatMessage = (record) => ({
  id: record.id,
  type: 'custom',
  author: { id: record.role },
  metadata: record,
});

function Question({ text }) {
  return (
    <View className="overflow-hidden rounded-[21px] rounded-br-md bg-brand px-4 py-2.5">
      <GradientFill />
      <Text selectable tone="onBrand">
        {text}
      </Text>
    </View>
  );
}

// Chat UI's bubble is three quarters wide and is one button, which would hide an answer's links
// from a screen reader. So an answer fills its cell instead.
function Cell({ item: { metadata: record }, style, onLayout, children }) {
  const { id: anchorId, ref: anchor } = useContext(AnchorContext);
  return (
    <View ref={record.id === anchorId ? anchor : null} style={style} onLayout={onLayout}>
      {record.role === 'user' ? (
        children
      ) : (
        <View className="px-4 pb-3">
          <Answer answer={record} />
        </View>
      )}
    </View>
  );
}

const LIST = {
  CellRendererComponent: Cell,
  renderScrollComponent: (props) => <AnchoredScroll {...props} />,
  ListFooterComponent: <View className="h-1" />,
  keyboardShouldPersistTaps: 'handled',
  // Two answers fill a screen, so older ones are drawn afterwards, one at a time.
  initialNumToRender: 4,
  maxToRenderPerBatch: 2,
};

export const Thread = memo(function Thread({ messages }) {
  const anchor = useRef(null);
  const opening = messages.at(-2)?.role === 'user' ? messages.at(-2) : messages.at(-1);

  return (
    <AnchorContext value={{ id: opening.id, ref: anchor }}>
      <Chat
        user={USER}
        theme={THEME}
        messages={messages.map(toChatMessage).reverse()}
        usePreviewData={false}
        renderBubble={({ message }) => <Question text={message.metadata.text} />}
        // The composer is the page's footer, which follows the keyboard on every platform.
        customBottomComponent={() => null}
        flatListProps={{
          ...LIST,
          ListHeaderComponent: <NextSteps messages={messages} />,
          ListHeaderComponentStyle: null,
        }}
      />
    </AnchorContext>
  );
});
