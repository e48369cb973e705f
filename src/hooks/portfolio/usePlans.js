import { parseISO } from 'date-fns/parseISO';
import { useMemo } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { progressOf } from '@/domain/plan/adherence';
import {
  buyDaysFrom,
  cancelNextPlan,
  endPlan,
  lineUp,
  pausePlan,
  resumePlan,
  startPlan,
} from '@/domain/plan/plan';
import { useToday } from '@/hooks/useClock';
import { useReminders } from '@/hooks/useReminders';
import { useToast } from '@/hooks/useToast';
import {
  changePlans,
  planReminderSet,
  selectPlanReminder,
  selectPlans,
} from '@/store/slices/plans';
import { newId } from '@/utils/newId';

import { useLedger, useRateLookup } from './useLedger';

const REMINDERS_AHEAD = 14;

/** All the `plans`, and among them the `current`, `next` and `past` ones. */
export function usePlans() {
  const plans = useSelector(selectPlans);
  return { plans, ...lineUp(plans, useToday()) };
}

export function usePlanActions() {
  const dispatch = useDispatch();
  const today = useToday();
  const showToast = useToast();
  const change = (update) => dispatch(changePlans(update));

  return {
    start: (fields) => change((plans) => startPlan(plans, { ...fields, id: newId() }, today)),
    pause: (from) => change((plans) => pausePlan(plans, from, today)),
    resume: () => change((plans) => resumePlan(plans, today)),
    cancelNext: () => change((plans) => cancelNextPlan(plans, today)),
    end: () => change((plans) => endPlan(plans, today)),
    async remove(plan) {
      const others = (plans) => plans.filter(({ id }) => id !== plan.id);
      const undo = { title: 'Undo', onPress: () => change((plans) => [plan, ...others(plans)]) };
      if (await change(others))
        showToast({ message: 'Plan deleted. Its buys are kept.', action: undo });
    },
  };
}

export function usePlanProgress(plan) {
  const { transactions } = useLedger();
  const { rateOf } = useRateLookup(plan.currency, transactions);
  const today = useToday();
  return useMemo(
    () => progressOf(plan, transactions, rateOf, today),
    [plan, transactions, rateOf, today],
  );
}

/** The time of the reminder on buy days, null while it is off, and a function that changes it. */
export function usePlanReminder() {
  const dispatch = useDispatch();
  return [useSelector(selectPlanReminder), (time) => dispatch(planReminderSet(time))];
}

/** Keeps a reminder scheduled for each coming buy day. It names no amount, since a lock screen shows it. */
export function useBuyDayReminders() {
  const time = useSelector(selectPlanReminder);
  const { current, next } = usePlans();
  const { transactions } = useLedger();
  const today = useToday();

  const reminders = useMemo(() => {
    if (!time) return [];
    const isLogged = (day) => transactions.some(({ date, dcaPlanId }) => dcaPlanId && date === day);
    return [current, next]
      .flatMap((plan) => (plan ? buyDaysFrom(plan, today, REMINDERS_AHEAD) : []))
      .filter((day) => day > today || !isLogged(day))
      .slice(0, REMINDERS_AHEAD)
      .map((day) => ({
        at: parseISO(`${day}T${time}`).getTime(),
        title: 'Today is a buy day',
        body: 'Once you have made your plan’s buy, log it here.',
        screen: '/plan',
      }));
  }, [time, current, next, transactions, today]);
  useReminders('plan', reminders);
}
