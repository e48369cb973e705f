import { ScrollView } from 'react-native';

import { EmptyState } from '@/components/ui';

import { Backdrop } from './Backdrop';

/** A whole page that says one thing. It needs neither the store nor the router. */
export function MessagePage(props) {
  return (
    <Backdrop>
      <ScrollView contentContainerClassName="grow">
        <EmptyState {...props} />
      </ScrollView>
    </Backdrop>
  );
}
