import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useDispatch } from 'react-redux';

import { lookAt } from '@/domain/brief/span';
import { priceSeen } from '@/store/slices/visits';

/** Notes when the user last looked. The quote is fetched only for a screen that is showing. */
export function useVisits() {
  const dispatch = useDispatch();
  const queryClient = useQueryClient();

  useEffect(
    () =>
      queryClient.getQueryCache().subscribe(({ query, action }) => {
        if (query.queryKey[0] === 'quote' && action?.type === 'success') {
          dispatch(priceSeen(lookAt(action.data)));
        }
      }),
    [dispatch, queryClient],
  );
}
