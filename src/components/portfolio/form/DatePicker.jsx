import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { Keyboard, Platform } from 'react-native';

import { Button, Sheet, Touchable } from '@/components/ui';
import { useTheme } from '@/theme/useTheme';
import { format } from '@/utils/format';

/** Covers its parent, and opens the system's calendar. Days are yyyy-MM-dd. */
export function DatePicker({ label, value, min, max, onChange }) {
  const { colors, scheme } = useTheme();
  const [open, setOpen] = useState(false);
  const close = () => setOpen(false);

  const picker = {
    mode: 'date',
    value: parseISO(value),
    minimumDate: parseISO(min),
    maximumDate: max && parseISO(max),
    onValueChange: (_event, date) => onChange(lightFormat(date, 'yyyy-MM-dd')),
  };

  function show() {
    Keyboard.dismiss();
    if (Platform.OS === 'android') DateTimePickerAndroid.open(picker);
    else setOpen(true);
  }

  return (
    <>
      <Touchable
        label={`${label}, ${format.date(value)}`}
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
          display="inline"
          themeVariant={scheme}
          accentColor={colors.brand}
          style={{ alignSelf: 'center' }}
        />
      </Sheet>
    </>
  );
}
