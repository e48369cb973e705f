import { useDispatch, useSelector } from 'react-redux';

import { levelEarned } from '@/domain/learn/standing';
import { levelOfferAnswered, selectProgress } from '@/store/slices/progress';

import { useSettings } from '../useSettings';

/** The offer to raise the assistant's level after a level's courses, until it is answered. */
export function useLevelOffer(standing) {
  const dispatch = useDispatch();
  const settings = useSettings();
  const { levelOffered } = useSelector(selectProgress);
  const level = levelEarned(standing, settings.level);
  if (!level || level === levelOffered) return null;

  const decline = () => dispatch(levelOfferAnswered(level));
  const accept = () => {
    settings.change({ level });
    decline();
  };
  return { level, accept, decline };
}
