import { daysBetween, shiftDate } from '@satlight/core/time';
import { sum } from 'd3-array';
import { useMemo, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { lotsHeld, matchGains, reportFor, taxYearsBetween } from '@/domain/gains/report';
import { pastPoints } from '@/domain/ledger/history';
import { closeOn } from '@/domain/ledger/rates';
import { satsChange } from '@/domain/ledger/transaction';
import { allAtOnce, flowsOf, gainsIn } from '@/domain/ledger/whatIf';
import { useToday } from '@/hooks/useClock';
import { useAsset } from '@/hooks/useMarket';
import { useSettings } from '@/hooks/useSettings';
import { gainsChosen, selectGainsChoices } from '@/store/slices/portfolio';

import { useValuedLedger } from './useLedger';

/**
 * The chosen tax year's `report` and the `lots` still held. Both are undefined while transactions
 * are `waiting` for a price or a rate. Choosing another year matches nothing again.
 */
export function useGains() {
  const dispatch = useDispatch();
  const saved = useSelector(selectGainsChoices);
  const own = useSettings().currency;
  const { method, perPlace, yearStart } = saved;
  const currency = saved.currency ?? own;
  const { transactions, unpriced, closes, rateOf, loading } = useValuedLedger(currency);
  const today = useToday();
  const [chosenYear, chooseYear] = useState(null);

  const years = useMemo(() => {
    const dates = [transactions[0]?.date, transactions.at(-1)?.date, today].filter(Boolean).sort();
    return taxYearsBetween(dates[0], dates.at(-1), yearStart);
  }, [transactions, today, yearStart]);
  const matched = useMemo(
    () => matchGains(transactions, { method, perPlace, currency, rateOf }),
    [transactions, method, perPlace, currency, rateOf],
  );
  // It opens on the latest year that has something to report.
  const lastLeft = transactions.findLast((each) => satsChange(each) < 0)?.date;
  const year =
    years.find((each) => each.year === chosenYear) ??
    years.find(({ from }) => from <= lastLeft) ??
    years[0];
  const known = useMemo(() => {
    if (matched.waiting > 0) return {};
    const lots = lotsHeld(matched, today);
    const satsHeld = (overAYear) =>
      sum(lots, (lot) => (lot.overAYear === overAYear ? lot.sats : 0));
    const held = { overAYear: satsHeld(true), upToAYear: satsHeld(false) };
    return { report: reportFor(matched, year, today), lots, held };
  }, [matched, year, today]);

  return {
    ...known,
    isEmpty: transactions.length === 0,
    loading,
    waiting: matched.waiting,
    unpriced,
    closes,
    years,
    year,
    chooseYear,
    choices: { ...saved, currency },
    choose: (choices) => dispatch(gainsChosen(choices)),
  };
}

/**
 * The portfolio's gain on each day from its first, beside those of the same money used otherwise.
 * A line of `gains` is null if it lacks prices, and `prices` has the resource behind each.
 */
export function useWhatIf({ position, rateOf, price, figures }) {
  const today = useToday();
  const [bitcoin, gold, shares] = [useAsset('bitcoin'), useAsset('gold'), useAsset('sp500')];

  const past = useMemo(() => {
    const { days, currency } = position;
    const priceIn = (closes) => (date) => closeOn(closes, date, currency, rateOf);
    const flows = flowsOf(position);
    const points = pastPoints(position, {
      closes: bitcoin.data,
      rateOf,
      today,
      dayCount: Infinity,
    });
    const gainOn = new Map(points.map(({ date, gain }) => [date, gain]));
    const length = daysBetween(days[0].date, today);
    return {
      yours: Array.from({ length }, (_, day) => gainOn.get(shiftDate(days[0].date, day)) ?? null),
      gold: gainsIn(flows, priceIn(gold.data), today),
      shares: gainsIn(flows, priceIn(shares.data), today),
      atOnce: allAtOnce(position, priceIn(bitcoin.data), today),
    };
  }, [position, rateOf, today, bitcoin.data, gold.data, shares.data]);

  const gains = useMemo(
    () => ({
      yours: [...past.yours, figures.gain],
      gold: past.gold,
      shares: past.shares,
      atOnce: past.atOnce && [...past.atOnce.gains, past.atOnce.gainAt(price)],
    }),
    [past, figures.gain, price],
  );
  return { gains, today, prices: { yours: bitcoin, gold, shares, atOnce: bitcoin } };
}
