import { clsx } from 'clsx';
import { View } from 'react-native';

/** One stop in a downward sequence: its marker, the line on to the next, and its text. */
export function RailStop({ marker, last, children }) {
  return (
    <View accessible className="flex-row gap-3">
      <View className="items-center">
        {marker}
        {!last && <View className="min-h-4 w-0.5 grow bg-brandLine" />}
      </View>
      <View className={clsx('flex-1', !last && 'pb-3')}>{children}</View>
    </View>
  );
}
