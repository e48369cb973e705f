import { useState } from 'react';

import { Banner, Button, Card, Row, RowGroup, SectionTitle, Stat, StatRow } from '@/components/ui';
import { countOf, format } from '@/utils/format';

import { TransactionRow } from '../TransactionRow';

const FIRST_SHOWN = 4;
const MORE_SHOWN = 50;
const LINES_NAMED = 8;

export function PreviewSummary({
  fileName,
  preview: { source, additions, alreadyThere, skipped },
}) {
  return (
    <Card flush className="px-4 pb-4">
      <Row icon="document-text" title={fileName} detail={`Read as: ${source}`} />
      <StatRow>
        <Stat
          label="To add"
          value={format.number(additions.length)}
          tone={additions.length > 0 ? 'up' : undefined}
        />
        <Stat label="Already there" value={format.number(alreadyThere)} />
        <Stat label="Skipped" value={format.number(skipped)} />
      </StatRow>
    </Card>
  );
}

export function PreviewWarnings({
  preview: { additions, alreadyThere, serialDates, skippedBtcMoves, feesLeftOut, notesCut },
}) {
  const nothingToAdd =
    alreadyThere > 0
      ? 'Nothing to add: every trade in this file is already in your portfolio.'
      : 'Nothing to add: this file has no buys or sells of bitcoin.';

  return [
    additions.length === 0 && nothingToAdd,
    serialDates &&
      additions.length > 0 &&
      'The dates are a spreadsheet’s day numbers, such as 45356. Check that they read right below.',
    skippedBtcMoves > 0 &&
      `${countOf(skippedBtcMoves, 'skipped row')} moved BTC, so your total here may differ from that account’s balance.`,
    feesLeftOut > 0 &&
      `${countOf(feesLeftOut, 'fee was', 'fees were')} paid in another asset, such as BNB, and will be left out.`,
    notesCut > 0 && `${countOf(notesCut, 'note')} will be cut to 200 characters.`,
  ]
    .filter(Boolean)
    .map((message) => <Banner key={message} icon="information-circle" message={message} />);
}

export function Additions({ additions }) {
  const [shown, setShown] = useState(FIRST_SHOWN);
  if (additions.length === 0) return null;

  const span = new Set([additions[0].date, additions.at(-1).date]);
  return (
    <>
      <SectionTitle
        title="Will be added"
        note={[...span].map((date) => format.date(date)).join(' to ')}
      />
      <RowGroup>
        {additions.slice(0, shown).map((transaction) => (
          <TransactionRow key={transaction.id} transaction={transaction} />
        ))}
        {shown < additions.length && (
          <Button
            title={`Show more (${format.number(additions.length - shown)})`}
            variant="link"
            size="small"
            onPress={() => setShown(shown + MORE_SHOWN)}
          />
        )}
      </RowGroup>
    </>
  );
}

const linesText = (lines) =>
  `${lines.length === 1 ? 'Line' : 'Lines'} ${lines.slice(0, LINES_NAMED).join(', ')}${lines.length > LINES_NAMED ? '…' : ''}`;

export function SkipReasons({ reasons }) {
  if (reasons.length === 0) return null;
  return (
    <>
      <SectionTitle title="Will be skipped" />
      <RowGroup>
        {reasons.map(({ label, count, lines }) => (
          <Row key={label} title={label} detail={linesText(lines)} value={countOf(count, 'row')} />
        ))}
      </RowGroup>
    </>
  );
}
