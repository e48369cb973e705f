import { useDispatch, useSelector } from 'react-redux';

import { selectSettings, settingsChanged } from '@/store/slices/settings';

export function useSettings() {
  const dispatch = useDispatch();
  return {
    ...useSelector(selectSettings),
    change: (changes) => dispatch(settingsChanged(changes)),
  };
}
