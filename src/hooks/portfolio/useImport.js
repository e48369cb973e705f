import { useState } from 'react';

import { ASK_DATE_ORDER, ImportProblem } from '@/domain/csv/ImportProblem';
import { previewImport } from '@/domain/csv/preview';
import { readTrades } from '@/domain/csv/readTrades';
import { pickTextFile } from '@/services/pickTextFile';
import { countOf } from '@/utils/format';
import { newId } from '@/utils/newId';
import { refusalText } from '@/utils/portfolioText';

import { useFinish } from './useFinish';
import { useLedgerChange, useTransactions } from './useLedger';

function examine(file, transactions, dateOrder) {
  try {
    const preview = previewImport(
      readTrades(file.text, { nowMs: Date.now(), dateOrder }),
      transactions,
      newId,
    );
    const overLimit = preview.refusal && preview.refusal.kind !== 'shortfall';
    return overLimit ? { problem: refusalText(preview.refusal) } : { file, preview };
  } catch (error) {
    if (!(error instanceof ImportProblem)) throw error;
    return error.ask === ASK_DATE_ORDER
      ? { file, question: error.message }
      : { problem: error.message };
  }
}

/** An import in steps. A chosen file leads to a `problem`, a `question` about dates or a `preview`. */
export function useImport() {
  const transactions = useTransactions();
  const change = useLedgerChange();
  const [step, setStep] = useState({});
  const [busy, setBusy] = useState(false);
  const [openingBuyId] = useState(newId);
  const { finish } = useFinish();

  async function chooseFile() {
    setBusy(true);
    const file = await pickTextFile();
    setBusy(false);
    if (file) setStep(file.problem ? file : examine(file, transactions));
  }

  async function confirm(openingBuy) {
    const put = [
      ...(openingBuy ? [{ ...openingBuy, id: openingBuyId }] : []),
      ...step.preview.additions,
    ];
    setBusy(true);
    const refusal = await change(
      { put },
      {
        message: `Imported ${countOf(put.length, 'trade')}`,
        undo: { remove: put.map(({ id }) => id) },
      },
    );
    if (!refusal) return finish();
    setBusy(false);
    setStep({ problem: refusalText(refusal) });
  }

  return {
    ...step,
    busy,
    chooseFile,
    confirm,
    answer: (dateOrder) => setStep(examine(step.file, transactions, dateOrder)),
  };
}
