import { openTab } from '@/utils/navigation';

import { useAllowance } from './useAllowance';
import { useAsk } from './useAsk';

/** Returns `askAbout(about, question)`, which opens the assistant from any screen and asks. */
export function useAskAbout() {
  const { left, explainLimit } = useAllowance();
  const { ask } = useAsk();

  return (about, question) => {
    if (left === 0) return explainLimit();
    openTab('/assistant');
    return ask(question, about);
  };
}
