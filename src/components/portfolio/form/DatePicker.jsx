import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { Keyboard, Platform } from 'react-native';

import { Button, Sheet, Touchable } from '@/components/ui';
import { useTheme } from '@/theme/useTheme';

/** Covers its parent, and opens the system's calendar or clock. Values are yyyy-MM-dd or HH:mm:ss. */
export function DatePicker({ mode = 'date', label, shown, value, min, max, onChange }) {
  const { colors, scheme } = useTheme();
  const [open, setOpen] = useState(false);
  const close = () => setOpen(false);
  const isTime = mode === 'time';

  const picker = {
    mode,
    value: parseISO(isTime ? `2000-01-01T${value ?? '12:00'}` : value),
    minimumDate: min && parseISO(min),
    maximumDate: max && parseISO(max),
    onValueChange: (_event, date) =>
      onChange(lightFormat(date, isTime ? 'HH:mm:00' : 'yyyy-MM-dd')),
  };

  function show() {
    Keyboard.dismiss();
    if (Platform.OS === 'android') DateTimePickerAndroid.open(picker);
    else setOpen(true);
  }

  return (
    <>
      <Touchable
        label={`${label}, ${shown}`}
        className="absolute inset-0 rounded-control border-brand active:border"
        onPress={show}
      />
      <Sheet
        visible={open}
        title={label}
        footer={<Button title="Done" onPress={close} />}
        onClose={close}
      >
        <DateTimePicker
          {...picker}
          display={isTime ? 'spinner' : 'inline'}
          themeVariant={scheme}
          accentColor={colors.brand}
          style={{ alignSelf: 'center' }}
        />
      </Sheet>
    </>
  );
}
