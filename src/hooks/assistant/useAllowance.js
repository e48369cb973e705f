import { useSelector } from 'react-redux';

import { messagesLeft } from '@/domain/assistant/usage';
import { useToday } from '@/hooks/useClock';
import { useTier } from '@/hooks/useTier';
import { useToast } from '@/hooks/useToast';
import { selectUsage } from '@/store/slices/chat';
import { openPaywall } from '@/utils/navigation';

/** Today's messages. `explainLimit()` offers the Paywall, or tells a subscriber when more come. */
export function useAllowance() {
  const { tier, limits } = useTier();
  const showToast = useToast();
  const limit = limits.messagesPerDay;
  const isFree = tier === 'free';

  return {
    limit,
    isFree,
    left: messagesLeft(useSelector(selectUsage), useToday(), limit),
    explainLimit: () =>
      isFree
        ? openPaywall('messagesPerDay')
        : showToast({ message: 'No messages left today. They come back at midnight.' }),
  };
}
