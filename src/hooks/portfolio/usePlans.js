import { useMemo } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { progressOf } from '@/domain/plan/adherence';
import { endRunningPlan, pausePlan, resumePlan, startPlan, statusOf } from '@/domain/plan/plan';
import { useToday } from '@/hooks/useClock';
import { useToast } from '@/hooks/useToast';
import { changePlans, selectPlans } from '@/store/slices/plans';
import { newId } from '@/utils/newId';

import { useTransactions } from './useLedger';
import { useRateLookup } from './useRateLookup';

const hasEnded = (plan) => statusOf(plan) === 'ended';

export function usePlans() {
  const plans = useSelector(selectPlans);
  return {
    plans,
    current: plans.find((plan) => !hasEnded(plan)),
    past: plans.filter(hasEnded).sort((a, b) => b.endDate.localeCompare(a.endDate)),
  };
}

export function usePlanActions() {
  const dispatch = useDispatch();
  const today = useToday();
  const showToast = useToast();

  const change = (update) => dispatch(changePlans(update));
  const changeCurrent = (rule, date) =>
    change((plans) => plans.map((plan) => (hasEnded(plan) ? plan : rule(plan, date))));

  return {
    start: (fields) => change((plans) => startPlan(plans, { ...fields, id: newId() }, today)),
    pause: (from) => changeCurrent(pausePlan, from),
    resume: () => changeCurrent(resumePlan, today),
    end: () => change((plans) => endRunningPlan(plans, today)),
    async remove(plan) {
      const undo = { title: 'Undo', onPress: () => change((plans) => [plan, ...plans]) };
      const saved = await change((plans) => plans.filter(({ id }) => id !== plan.id));
      if (saved) showToast({ message: 'Plan deleted. Its buys are kept.', action: undo });
    },
  };
}

export function usePlanProgress(plan) {
  const transactions = useTransactions();
  const { rateOf } = useRateLookup('USD', transactions);
  const today = useToday();
  return useMemo(
    () => progressOf(plan, transactions, rateOf, today),
    [plan, transactions, rateOf, today],
  );
}
