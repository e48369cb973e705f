import BottomSheet, { BottomSheetView } from '@gorhom/bottom-sheet';
import { createContext, use, useEffect, useId, useRef, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useCloseWarning } from '@/hooks/useBrowserExits';
import { useKeyboardHeight } from '@/hooks/useKeyboardHeight';
import { layout, motion } from '@/theme/tokens';

import { Button } from './Button';
import { FieldError } from './Field';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { ScrollArea } from './ScrollArea';
import { Text } from './Text';

const HANDLE_HEIGHT = 56;
const ANIMATION = { duration: motion.quick };
const CONTENT = { gap: layout.gap, padding: layout.margin, paddingTop: 4 };

// Otherwise a screen reader meets the whole sheet as one slider.
const NOT_A_CONTROL = { accessible: false, accessibilityRole: null, accessibilityLabel: null };

const Ground = () => (
  <View className="absolute inset-0 -bottom-24 rounded-t-sheet border border-line bg-background" />
);

const SheetContext = createContext(null);

/** The strip that the sheet is dragged by. The title lies under it, so that it is read first. */
function Handle() {
  return (
    <View className="items-end pt-2" style={{ height: HANDLE_HEIGHT }}>
      <View className="h-1 w-10 self-center rounded-full bg-line" />
      <IconButton
        icon="close"
        label="Close"
        variant="plain"
        className="mr-2"
        onPress={use(SheetContext).close}
      />
    </View>
  );
}

function Panel({ title, tall, top, footer, scrollKey, onClose, children }) {
  const sheet = useRef(null);
  const insets = useSafeAreaInsets();
  const keyboard = useKeyboardHeight();
  // The keyboard covers the home bar, and leaves a small phone no room to spare.
  const [above, below] = keyboard > 0 ? [8, 0] : [48, insets.bottom];
  const room = useWindowDimensions().height - insets.top - above - HANDLE_HEIGHT - keyboard;

  function afterDraggedAway() {
    // The owner decides: it may only step back, and keep the sheet.
    sheet.current?.expand();
    onClose();
  }

  return (
    <View pointerEvents="box-none" className="w-full max-w-[560px] flex-1 self-center">
      <BottomSheet
        {...NOT_A_CONTROL}
        ref={sheet}
        detached
        enablePanDownToClose
        enableContentPanningGesture={false}
        bottomInset={keyboard}
        animationConfigs={ANIMATION}
        backgroundComponent={Ground}
        handleComponent={Handle}
        onClose={afterDraggedAway}
      >
        <BottomSheetView style={{ [tall ? 'height' : 'maxHeight']: room, paddingBottom: below }}>
          <View className="-mt-11 min-h-11 justify-center py-2 pl-4 pr-14">
            <Text variant="subtitle" role="heading" aria-level={2}>
              {title}
            </Text>
          </View>
          {top && <View className="px-4 pb-2">{top}</View>}
          <ScrollArea
            key={scrollKey}
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={CONTENT}
          >
            {children}
          </ScrollArea>
          {footer && <View className="gap-2 px-4 pb-4 pt-2">{footer}</View>}
        </BottomSheetView>
      </BottomSheet>
    </View>
  );
}

function OpenSheet({ onClose, ...panel }) {
  const [guards] = useState(() => new Set());
  const [asking, setAsking] = useState(false);
  const close = () => (guards.size > 0 ? setAsking(true) : onClose());
  const stay = () => setAsking(false);

  function discard() {
    stay();
    onClose();
  }

  return (
    <Overlay label={panel.title} onClose={close}>
      <SheetContext value={{ close, guards }}>
        <Panel {...panel} onClose={close} />
      </SheetContext>
      <DiscardSheet visible={asking} onConfirm={discard} onClose={stay} />
    </Overlay>
  );
}

/**
 * A bottom sheet whose children scroll between `top` and `footer`. A `tall` one keeps its height
 * as a search shortens its list. A new `scrollKey` returns it to the top.
 */
export const Sheet = ({ visible = true, ...sheet }) => (visible ? <OpenSheet {...sheet} /> : null);

/** While a form in a sheet has `unsaved` typing, every way of closing that sheet asks first. */
export function SheetGuard({ unsaved }) {
  const { guards } = use(SheetContext);
  const id = useId();
  useCloseWarning(unsaved);

  useEffect(() => {
    if (unsaved) guards.add(id);
    return () => guards.delete(id);
  }, [guards, id, unsaved]);
  return null;
}

export function ConfirmSheet({
  message,
  confirmTitle,
  cancelTitle = 'Cancel',
  danger,
  loading,
  error,
  onConfirm,
  children,
  ...sheet
}) {
  return (
    <Sheet
      {...sheet}
      footer={
        <>
          <FieldError message={error} />
          <Button
            title={confirmTitle}
            variant={danger ? 'danger' : 'primary'}
            loading={loading}
            onPress={onConfirm}
          />
          <Button title={cancelTitle} variant="quiet" onPress={sheet.onClose} />
        </>
      }
    >
      <Text tone="soft">{message}</Text>
      {children}
    </Sheet>
  );
}

export const DiscardSheet = (props) => (
  <ConfirmSheet
    danger
    title="Discard your changes?"
    message="What you entered here hasn’t been saved."
    confirmTitle="Discard"
    cancelTitle="Keep editing"
    {...props}
  />
);
