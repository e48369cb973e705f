import { Text } from '@/components/ui';

const LONGEST_CENTRED = 70;

/** A short caption sits centred under its figure. A long one reads better from the left. */
export function Caption({ children }) {
  return (
    <Text variant="detail" className={children.length <= LONGEST_CENTRED && 'text-center'}>
      {children}
    </Text>
  );
}
