import { useDispatch, useSelector } from 'react-redux';

import { saveNow, selectSaveFailed } from '@/store/saving';

export function useSaving() {
  const dispatch = useDispatch();
  return { failed: useSelector(selectSaveFailed), saveNow: () => dispatch(saveNow()) };
}
