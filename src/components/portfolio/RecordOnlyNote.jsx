import { Text } from '@/components/ui';

export function RecordOnlyNote() {
  return (
    <Text variant="caption" className="text-center">
      Satlight only keeps a record, on this device. It never buys or sells.
    </Text>
  );
}
