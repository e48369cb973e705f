import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { EmptyState } from '@/components/ui';

import { Backdrop } from './Backdrop';

/** A whole page that says one thing. It needs neither the store nor the router. */
export function MessagePage(props) {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Backdrop>
      <ScrollView contentContainerStyle={{ flexGrow: 1, paddingTop: top, paddingBottom: bottom }}>
        <EmptyState {...props} />
      </ScrollView>
    </Backdrop>
  );
}
