import { clsx } from 'clsx';
import { useState } from 'react';
import { Platform, TextInput, View } from 'react-native';

import { useTheme } from '@/theme/useTheme';

// A browser starts at two rows. On a phone this prop would stop the field from growing.
const ONE_ROW = Platform.select({ web: { rows: 1 } });

/** The rounded field, which grows with its text. Children sit at its end. */
export function QuestionField({ invalid, editable, onSubmit, children, ...input }) {
  const { colors, scheme, shadows } = useTheme();
  const [focused, setFocused] = useState(false);
  const border = invalid ? 'border-down' : focused ? 'border-brand' : 'border-line';

  // Only a browser's event has `key`. Shift and Enter still starts a new line there.
  function submitOnEnter(event) {
    if (event.key !== 'Enter' || event.shiftKey || event.nativeEvent.isComposing) return;
    event.preventDefault();
    onSubmit();
  }

  return (
    <View
      className={clsx(
        'flex-1 flex-row items-end gap-2 rounded-[26px] border p-[3px] pl-4',
        border,
        editable ? 'bg-card' : 'bg-tint',
      )}
      style={{ boxShadow: shadows.card }}
    >
      <TextInput
        multiline
        aria-label="Ask about Bitcoin"
        placeholder="Ask about Bitcoin"
        aria-invalid={invalid}
        editable={editable}
        disabled={!editable}
        enterKeyHint="send"
        submitBehavior="submit"
        autoComplete="off"
        keyboardAppearance={scheme}
        placeholderTextColor={colors.soft}
        className="max-h-32 min-h-11 min-w-0 flex-1 px-0 py-[11px] font-medium text-[16px] text-ink web:leading-[22px] web:outline-none web:[field-sizing:content]"
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        onKeyPress={submitOnEnter}
        onSubmitEditing={onSubmit}
        {...ONE_ROW}
        {...input}
      />
      {children}
    </View>
  );
}
