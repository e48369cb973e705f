import { router } from 'expo-router';

import { useOnline } from '@/hooks/useOnline';
import { useToast } from '@/hooks/useToast';

import { useAllowance } from './useAllowance';
import { useAsk } from './useAsk';

/** Returns `askAbout(about, question)`, which opens the assistant from any screen and asks. */
export function useAskAbout() {
  const { left, explainLimit } = useAllowance();
  const { ask } = useAsk();
  const online = useOnline();
  const showToast = useToast();

  return (about, question) => {
    if (!online) return showToast({ message: 'You’re offline. Reconnect to ask about this.' });
    if (left === 0) return explainLimit();
    router.navigate(router.canDismiss() ? '/ask' : '/assistant');
    return ask(question, about);
  };
}
