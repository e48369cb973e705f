import { router } from 'expo-router';
import { useMemo } from 'react';

import { logPlanBuy } from '@/components/portfolio/routes';
import { ownChange } from '@/domain/brief/changes';
import { ownChangeText } from '@/domain/brief/wording';
import { markOf, progressOf } from '@/domain/plan/adherence';
import { useStanding } from '@/hooks/learn/useStanding';
import { useAmounts } from '@/hooks/portfolio/useAmounts';
import { usePlans } from '@/hooks/portfolio/usePlans';
import { usePortfolio } from '@/hooks/portfolio/usePortfolio';
import { useToday } from '@/hooks/useClock';
import { useSettings } from '@/hooks/useSettings';
import { countOf } from '@/utils/format';
import { openTab } from '@/utils/navigation';
import { toneOf } from '@/utils/tone';

function useChangeRow(brief, { position, rateOf, text }) {
  const { level } = useSettings();
  const { money } = useAmounts();
  const rate = rateOf(position.currency);
  const moved = brief.changes.includes(brief.move);
  const change = moved && rate ? ownChange(position, brief, rate) : null;
  if (!toneOf(change)) return null;

  return {
    icon: 'wallet',
    tone: toneOf(change),
    title: ownChangeText(change > 0, money(Math.abs(change), position.currency), level),
    detail: `Now worth ${text.value}`,
    onPress: () => openTab('/portfolio'),
  };
}

function useBuyDayRow({ transactions, rateOf }) {
  const { current: plan } = usePlans();
  const { whole } = useAmounts();
  const today = useToday();
  const progress = useMemo(
    () => plan && progressOf(plan, transactions, rateOf, today),
    [plan, transactions, rateOf, today],
  );
  if (!plan || markOf(plan, progress.loggedDays, today, today) !== 'due') return null;

  return {
    icon: 'repeat',
    tone: 'gold',
    title: 'Today is a buy day',
    detail: `Log your ${whole(plan.amount, plan.currency)} once you have bought`,
    onPress: () => logPlanBuy(today),
  };
}

function useReviewRow() {
  const due = useStanding().data?.due.length;
  if (!due) return null;
  return {
    icon: 'school',
    title: `${countOf(due, 'question')} to review`,
    detail: 'A few minutes keeps them fresh',
    onPress: () => router.navigate('/review'),
  };
}

/** The user's own part of a brief, as the props of rows. None of it leaves the phone. */
export function useOwnRows(brief) {
  const portfolio = usePortfolio();
  return [useChangeRow(brief, portfolio), useBuyDayRow(portfolio), useReviewRow()].filter(Boolean);
}
