import { clsx } from 'clsx';
import { useState } from 'react';
import { View } from 'react-native';

import { Appear, Icon, Text, Touchable } from '@/components/ui';
import { shuffleWith } from '@/domain/learn/quiz';
import { countOf } from '@/utils/format';

import { feel, Marked, Option, useAnnouncement, Verdict, verdictOf } from '../answering';

/** A shuffle that happens to be the answer would give it away. */
function mixed(items, seed) {
  const shuffled = shuffleWith(seed)(items);
  return shuffled.every((item, at) => item === items[at]) ? shuffled.reverse() : shuffled;
}

/** Items are `placed` one by one. `last` is the latest try, which `tryPlacing(item, right)` makes. */
function usePlacing(count, onFinish) {
  const [tries, setTries] = useState([]);
  const placed = tries.filter(({ right }) => right).map(({ item }) => item);

  function tryPlacing(item, right) {
    feel(right);
    setTries([...tries, { item, right }]);
    if (!right || placed.length + 1 < count) return;
    const slips = tries.length - placed.length;
    onFinish({
      right: slips === 0,
      title: slips === 0 ? 'All right, first time' : `Done, after ${countOf(slips, 'slip')}`,
    });
  }
  return { placed, last: tries.at(-1), tryPlacing };
}

function Numeral({ number }) {
  return (
    <View className="h-[22px] w-[22px] items-center justify-center rounded-full bg-up">
      <Text variant="caption" weight="heavy" tone="card" maxFontSizeMultiplier={1.2}>
        {number}
      </Text>
    </View>
  );
}

export function Order({ steps, seed, finished, onFinish }) {
  const { placed, last, tryPlacing } = usePlacing(steps.length, onFinish);
  const waiting = mixed(steps, seed).filter((step) => !placed.includes(step));
  useAnnouncement(last?.right && `Step ${placed.length}: ${last.item}`);

  // One keyed list, so that a step keeps the keyboard's focus as it moves up.
  return (
    <View className="gap-2">
      {[
        ...placed.map((step, at) => (
          <Option key={step} title={step} verdict="right" mark={<Numeral number={at + 1} />} />
        )),
        !finished && (
          <Text key="cue" variant="detail" weight="bold" aria-live="polite">
            Tap what comes {placed.length > 0 ? 'next' : 'first'}.
          </Text>
        ),
        ...waiting.map((step) => (
          <Option
            key={step}
            title={step}
            verdict={step === last?.item ? 'wrong' : 'open'}
            onPress={() => tryPlacing(step, step === steps[placed.length])}
          />
        )),
      ]}
      {last?.right === false && (
        <Verdict key={last.item} verdict="noted" title="Something else comes before that." />
      )}
    </View>
  );
}

export function Match({ pairs, seed, finished, onFinish }) {
  const { placed, last, tryPlacing } = usePlacing(pairs.length, onFinish);
  const asked = pairs[placed.length];

  return (
    <View className="gap-2">
      {!finished && (
        <Dealt number={placed.length + 1} count={pairs.length} text={asked.left} cue="goes with…" />
      )}
      {mixed(pairs, seed).map(({ left, right }) =>
        placed.includes(right) ? (
          <Option key={right} title={right} detail={left} verdict="right" />
        ) : (
          <Option
            key={right}
            title={right}
            verdict={right === last?.item ? 'wrong' : 'open'}
            onPress={() => tryPlacing(right, right === asked.right)}
          />
        ),
      )}
      {last?.right === false && (
        <Verdict key={last.item} verdict="noted" title="That goes with something else." />
      )}
    </View>
  );
}

/** The top card of a pile. */
function Dealt({ number, count, text, cue }) {
  useAnnouncement(number > 1 && `Next: ${text}`);
  return (
    <View aria-live="polite" className="mb-1">
      <Appear key={number} fromX={24} fromY={0}>
        <View
          accessible
          className="min-h-24 items-center justify-center gap-1 rounded-card bg-tint p-3"
        >
          <Text variant="eyebrow" tone="brand">
            {number} of {count}
          </Text>
          <Text variant="subtitle" className="text-center">
            {text}
          </Text>
          {cue && <Text variant="detail">{cue}</Text>}
        </View>
      </Appear>
      <View
        className={clsx('mx-4 h-1.5 rounded-b-card', number < count && 'bg-brandLine opacity-50')}
      />
    </View>
  );
}

function Bin({ name, count, stacked, onPress }) {
  return (
    <Touchable
      label={name}
      className={clsx(
        'items-center justify-center rounded-card border border-dashed border-brand p-2.5',
        stacked ? 'min-h-12 flex-row gap-2' : 'min-h-20 flex-1 gap-1',
      )}
      onPress={onPress}
    >
      <Icon name={count > 0 ? 'file-tray-full' : 'file-tray'} />
      <Text variant="detail" weight="bold" tone="brand" className="shrink text-center">
        {name}
      </Text>
    </Touchable>
  );
}

export function Sort({ groups, items, seed, finished, onFinish }) {
  const [marks, setMarks] = useState([]);
  const cards = shuffleWith(seed)(items).map((item, at) => ({ ...item, right: marks[at] }));
  const sortedInto = (name) => cards.slice(0, marks.length).filter(({ group }) => group === name);
  const last = cards[marks.length - 1];

  function put(name) {
    const all = [...marks, cards[marks.length].group === name];
    feel(all.at(-1));
    setMarks(all);
    if (all.length < cards.length) return;
    onFinish({
      right: all.every(Boolean),
      title: `${all.filter(Boolean).length} of ${all.length} right`,
    });
  }

  if (finished) {
    return groups.map((name) => (
      <View key={name} className="gap-1.5">
        <Text variant="eyebrow">{name}</Text>
        {sortedInto(name).map(({ text, why, right }) => (
          <Marked
            key={text}
            verdict={verdictOf(right)}
            title={text}
            reason={
              right ? text === last.text && why : `You missed this one, which belongs here. ${why}`
            }
          />
        ))}
      </View>
    ));
  }
  const stacked = groups.length > 2;
  return (
    <>
      <Dealt number={marks.length + 1} count={cards.length} text={cards[marks.length].text} />
      <View className={clsx('-mt-2 gap-2', !stacked && 'flex-row')}>
        {groups.map((name) => (
          <Bin
            key={name}
            name={name}
            count={sortedInto(name).length}
            stacked={stacked}
            onPress={() => put(name)}
          />
        ))}
      </View>
      {last && (
        <Verdict
          verdict={verdictOf(last.right)}
          title={`${last.right ? 'Yes' : 'No'}, that was “${last.group}”`}
          message={last.why}
        />
      )}
    </>
  );
}
