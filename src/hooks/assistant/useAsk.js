import { TIERS } from '@satlight/core/tiers';
import { router, usePathname } from 'expo-router';
import { useDispatch, useSelector } from 'react-redux';

import { messagesLeft } from '@/domain/assistant/usage';
import { useToday } from '@/hooks/useClock';
import { useOnline } from '@/hooks/useOnline';
import { useTier } from '@/hooks/useTier';
import { useToast } from '@/hooks/useToast';
import { selectUsage } from '@/store/slices/chat';
import { openPaywall } from '@/utils/navigation';
import { answerQuestion, askQuestion } from '@/workflows/conversation';

/** Today's messages. `explainLimit(onUnlocked)` offers the Paywall, or tells a subscriber when more come. */
export function useAllowance() {
  const { tier, limits } = useTier();
  const showToast = useToast();
  const limit = limits.messagesPerDay;
  const isFree = tier === 'free';

  return {
    limit,
    isFree,
    left: messagesLeft(useSelector(selectUsage), useToday(), limit),
    explainLimit: (onUnlocked) =>
      isFree
        ? openPaywall('messagesPerDay', onUnlocked)
        : showToast({ message: 'No messages left today. They come back at midnight.' }),
  };
}

/**
 * The ways to get an answer. Each resolves to `{ overLimit }` when the answer has ended. A question
 * that meets the limit is sent again once Premium is bought, and `onResent` hears of that.
 */
export function useAsk(onResent) {
  const dispatch = useDispatch();
  const { limit, left, explainLimit } = useAllowance();

  const offerPremium = (action, fields) =>
    explainLimit(() => {
      onResent?.();
      dispatch(action({ ...fields, limit: TIERS.premium.messagesPerDay }));
    });

  async function send(action, fields) {
    const result = await dispatch(action({ ...fields, limit }));
    if (result.overLimit) offerPremium(action, fields);
    return result;
  }

  return {
    left,
    ask: (text, about) => send(askQuestion, { text, about }),
    askWithPremium: (text, about) => offerPremium(askQuestion, { text, about }),
    retry: ({ id, questionId, level, simpler }) =>
      send(answerQuestion, { id, questionId, level, simpler }),
    answerAgain: ({ questionId }, way) => send(answerQuestion, { questionId, ...way }),
  };
}

/** Returns `askAbout(about, question)`, which opens the assistant over any screen and asks. */
export function useAskAbout() {
  const isInTheChat = ['/assistant', '/ask'].includes(usePathname());
  const openChat = () => isInTheChat || router.navigate('/ask');
  const { left, ask, askWithPremium } = useAsk(openChat);
  const online = useOnline();
  const showToast = useToast();

  return (about, question) => {
    if (!online) return showToast({ message: 'You’re offline. Reconnect to ask about this.' });
    if (left === 0) return askWithPremium(question, about);
    openChat();
    return ask(question, about);
  };
}
