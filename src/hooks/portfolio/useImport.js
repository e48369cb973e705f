import { useMemo, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { doubtsAbout, previewImport, standingOf } from '@/domain/csv/preview';
import { ImportProblem } from '@/domain/csv/problems';
import { readFile } from '@/domain/csv/readFile';
import { isBackup } from '@/domain/saved/backupFile';
import { useFinish } from '@/hooks/useFinish';
import { useAsset } from '@/hooks/useMarket';
import { useSettings } from '@/hooks/useSettings';
import { pickTextFile } from '@/services/pickTextFile';
import { columnsMapped, selectMappings } from '@/store/slices/portfolio';
import { countOf } from '@/utils/format';
import { newId } from '@/utils/newId';
import { refusalText } from '@/utils/portfolioText';

import { useLedger, useLedgerChange, useRateLookup } from './useLedger';

function examine(text, options) {
  try {
    return { reading: readFile(text, { nowMs: Date.now(), ...options }) };
  } catch (error) {
    if (!(error instanceof ImportProblem)) throw error;
    return { problem: error };
  }
}

/**
 * The first steps of an import. A chosen `file` leads to a `problem`, which may be a question, or to
 * a `reading`. Each `answer` reads the file again. `isMapping` says that its columns need a look first.
 */
export function useImport() {
  const { places } = useLedger();
  const remembered = useSelector(selectMappings);
  const [step, setStep] = useState({});
  const [busy, setBusy] = useState(false);

  /** Given an earlier step's `key` and `ids`, the rows keep their ids and the preview its choices. */
  function read(file, answers, { key = newId(), ids = [] } = {}) {
    let row = 0;
    const rowId = () => (ids[row++] ??= newId());
    const options = { places, remembered, newId: rowId, ...answers };
    const { reading, problem } = examine(file.text, options);
    const { mapping } = reading ?? problem;
    const isMapping = Boolean(mapping) && (!mapping.isCertain || problem?.needsMapping);
    setStep({ key, ids, file, answers, reading, problem, mapping, isMapping });
  }

  return {
    ...step,
    busy,
    async chooseFile() {
      setBusy(true);
      const file = await pickTextFile();
      setBusy(false);
      if (file?.problem) setStep({ problem: { message: file.problem } });
      else if (file && isBackup(file.text)) setStep({ backup: file });
      else if (file) read(file, {});
    },
    answer: (more) =>
      read(step.file, {
        ...step.answers,
        ...more,
        words: { ...step.answers.words, ...more.words },
      }),
    choosePlace: (place) => read(step.file, { ...step.answers, place }, step),
    mapColumns: (roles) => read(step.file, { roles }),
    startAgain: () => setStep({}),
    openMapper: () => setStep({ ...step, isMapping: true }),
  };
}

/** The one currency of a ledger's buys, if they have only one. */
function onlyCurrency({ transactions }) {
  const [one, other] = new Set(
    transactions.filter(({ type }) => type === 'buy').map((buy) => buy.currency),
  );
  return other ? undefined : one;
}

/** What a reading would change, the questions that are still `open` about it, and the way to `confirm`. */
export function useImportPreview({ reading, answers, mapping }) {
  const dispatch = useDispatch();
  const change = useLedgerChange();
  const { currency: own } = useSettings();
  const { finish } = useFinish('/portfolio');
  const [choices, setChoices] = useState({ prices: {}, twins: {}, moves: {} });
  const [failure, setFailure] = useState(null);
  // While the import is saved and the screen slides away, the preview stays as it was confirmed.
  const [confirmedOn, setConfirmedOn] = useState(null);
  const live = useLedger();
  const ledger = confirmedOn ?? live;

  const preview = useMemo(
    () => previewImport(reading, ledger, { newId, ...choices }),
    [reading, ledger, choices],
  );
  const all = useMemo(
    () => [...ledger.transactions, ...reading.rows.map(({ transaction }) => transaction)],
    [ledger, reading],
  );
  const { rateOf, loading } = useRateLookup(own, all);
  const closes = useAsset('bitcoin');
  const doubts = useMemo(
    () => doubtsAbout(reading, { closes: closes.data, rateOf }),
    [reading, closes.data, rateOf],
  ).filter(({ transaction }) => !preview.known.has(transaction.id));
  const standing = useMemo(() => {
    const currency = onlyCurrency(preview.after) ?? own;
    const [before, after] = [ledger, preview.after].map((each) =>
      standingOf(each, currency, rateOf),
    );
    return { currency, before, after };
  }, [ledger, preview, own, rateOf]);

  const changes = preview.additions.length + preview.updated;
  const asksCurrency =
    changes > 0 && reading.namesNoCurrency && !answers.currency && own !== reading.currency;
  const unanswered = doubts.filter(({ transaction }) => !(transaction.id in choices.prices));

  async function confirm(openingBuy) {
    setConfirmedOn(ledger);
    const put = [...(openingBuy ? [openingBuy] : []), ...preview.change.put];
    const message = `${preview.additions.length > 0 ? 'Imported' : 'Updated'} ${countOf(changes, 'transaction')}${openingBuy ? ' and an opening buy' : ''}`;
    const refusal = await change({ ...preview.change, put }, { message, undoable: true });
    if (refusal) {
      setConfirmedOn(null);
      return setFailure(refusalText(refusal));
    }
    if (mapping?.key) {
      const { key, roles, words } = mapping;
      dispatch(columnsMapped({ key, roles, words: { ...words, ...answers.words } }));
    }
    return finish();
  }

  return {
    ...preview,
    changes,
    standing,
    doubts,
    unanswered,
    asksCurrency,
    ownCurrency: own,
    open: unanswered.length + Number(asksCurrency),
    checkingPrices: !reading.layout.own && (loading || closes.status === 'loading'),
    pricesUnchecked: !reading.layout.own && closes.status === 'failed',
    choices,
    choose: (kind, more) => setChoices((now) => ({ ...now, [kind]: { ...now[kind], ...more } })),
    saving: confirmedOn !== null,
    unsaved: !confirmedOn && Object.values(choices).some((made) => Object.keys(made).length > 0),
    failure,
    confirm,
  };
}
