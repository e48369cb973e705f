import { isMet, liveRsi } from '@satlight/core/alerts';
import { fromUsd, latestRate } from '@satlight/core/money';
import { parseTyped, toTyped } from '@satlight/core/numbers';
import { alertIdSchema, alertSchema } from '@satlight/core/schemas/alerts';
import { useState } from 'react';

import { useFinish } from '@/hooks/useFinish';
import { useCandles, useFees, useQuote, useRates, useSentiment } from '@/hooks/useMarket';
import { useSettings } from '@/hooks/useSettings';
import { useToast } from '@/hooks/useToast';
import { DECIMAL_MARK } from '@/utils/format';
import { newId } from '@/utils/newId';

import { useSaveAlert } from './useAlerts';

/** Each kind's first values. `text` is what the user types, and becomes the alert's `field`. */
const BLANKS = {
  price: { field: 'price', text: '' },
  move: { field: 'percent', text: '5', direction: 'either' },
  high: {},
  fee: { field: 'satVb', text: '1' },
  sentiment: { band: 'Blastoff' },
  rsi: { field: 'rsi', text: '70' },
};

/** The draft for a link's params. Whatever in them makes no sense is left out. */
function draftFrom({ kind: wanted, ...params }, currency) {
  const kind = Object.hasOwn(BLANKS, wanted) ? wanted : 'price';
  const { shape } = alertSchema.options.find((option) => option.shape.kind.value === kind);
  const draft = { kind, currency, restHours: null, ...BLANKS[kind] };
  for (const [name, schema] of Object.entries(shape)) {
    const { data } = schema.safeParse(Number(params[name]) || params[name]);
    if (data)
      Object.assign(
        draft,
        name === draft.field ? { text: toTyped(data, DECIMAL_MARK) } : { [name]: data },
      );
  }
  return draft;
}

/** Where the figure that a draft watches stands `now`, or null, and the `oldFeed` behind it, if any. */
function useFigureNow({ kind, currency }) {
  const quote = useQuote();
  const rates = useRates({ enabled: currency !== 'USD' }).data;
  const fees = useFees({ enabled: kind === 'fee' });
  const sentiment = useSentiment({ enabled: kind === 'sentiment' });
  const days = useCandles('1d', '1M', { enabled: kind === 'rsi' });

  const [feeds = [], read] =
    {
      price: [[quote], ({ priceUsd }) => fromUsd(priceUsd, latestRate(rates, currency))],
      move: [[quote], ({ change24hPct }) => change24hPct],
      fee: [[fees], ({ goingRate }) => goingRate],
      sentiment: [[sentiment], ({ score }) => score],
      rsi: [[quote, days], ({ priceUsd }, candles) => liveRsi(candles, priceUsd)],
    }[kind] ?? [];
  const replies = feeds.map(({ data }) => data);
  return {
    now: replies.every(Boolean) ? (read?.(...replies) ?? null) : null,
    oldFeed: feeds.find(({ status }) => status === 'saved'),
  };
}

/** The form for a new alert, or with `params.id` for a change to one. */
export function useAlertForm(params) {
  const { currency } = useSettings();
  const showToast = useToast();
  const [id] = useState(() => alertIdSchema.safeParse(params).data?.id ?? newId());
  const [draft, setDraft] = useState(() => draftFrom(params, currency));
  const { finished, finish } = useFinish('/alerts');
  const [submitted, setSubmitted] = useState(false);
  const { now, oldFeed } = useFigureNow(draft);
  const { save, saving, error } = useSaveAlert(() => {
    showToast({ message: 'Alert set' });
    finish();
  });

  const number = draft.field && parseTyped(draft.text, DECIMAL_MARK)?.toNumber();
  // Until the user chooses, the direction is the way that the figure would have to go.
  const direction = draft.direction ?? (now !== null && number < now ? 'below' : 'above');
  const checked = alertSchema.safeParse({ ...draft, direction, [draft.field]: number });
  const change = (changes) => setDraft({ ...draft, ...changes });

  return {
    draft: { ...draft, direction },
    alert: checked.data,
    now,
    oldFeed,
    isMetAlready: checked.success && !oldFeed && isMet(checked.data, now),
    fieldError: submitted ? checked.error?.issues[0].message : undefined,
    error,
    saving: saving || finished,
    unsaved: Boolean(draft.isTyped && draft.text) && !finished,
    change,
    type: (text) => change({ text, isTyped: true }),
    setNumber: (value) => change({ text: toTyped(value, DECIMAL_MARK), direction: undefined }),
    setKind(kind) {
      if (kind === draft.kind) return;
      setDraft(draftFrom({ kind, restHours: draft.restHours }, draft.currency));
      setSubmitted(false);
    },
    submit() {
      setSubmitted(true);
      if (checked.success) save({ ...checked.data, id });
    },
  };
}
