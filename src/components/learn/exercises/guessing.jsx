import { isWithin, pointCount, stopsOf } from '@satlight/core/schemas/exercises';
import { useState } from 'react';
import { View } from 'react-native';

import { Appear, Button, IconButton, Text } from '@/components/ui';
import { clamp } from '@/domain/clamp';
import { shuffleWith } from '@/domain/learn/quiz';
import { format } from '@/utils/format';

import { feel, Options, useAnnouncement, Verdict } from '../answering';
import { BarsDiagram } from '../diagrams/BarsDiagram';
import { Diagram } from '../diagrams/figures';
import { valueWriter } from '../diagrams/Plot';
import { Slider } from '../Slider';

const CHART_TRIES = 2;
const LONGEST_LARGE_FIGURE = 14;

export function Predict({ right, wrong, diagram, seed, onFinish }) {
  const [given, setGiven] = useState();
  const options = [right, ...wrong];

  function reveal(answer) {
    setGiven(answer);
    onFinish({
      right: answer.right,
      title: answer.right ? 'Well predicted' : 'Here’s what happens',
    });
  }

  return (
    <>
      <Options
        options={options}
        answer={0}
        order={shuffleWith(seed)(options.keys())}
        given={given}
        onAnswer={reveal}
      />
      {given && diagram && (
        <Appear>
          <Diagram nested {...diagram} />
        </Appear>
      )}
    </>
  );
}

export function Estimate({ answer, close, prefix, suffix, finished, onFinish, ...scale }) {
  const stops = stopsOf(scale);
  const [guess, setGuess] = useState(stops[0]);
  const write = valueWriter({ prefix, suffix }, (size) => format.number(size, { maxDecimals: 8 }));

  function check() {
    const right = isWithin(close, guess);
    const [hit, miss] = [
      guess === answer ? 'Spot on' : 'Close enough',
      guess < answer ? 'It’s higher' : 'It’s lower',
    ];
    feel(right);
    onFinish({ right, title: `${right ? hit : miss}: ${write(answer)}` });
  }

  if (finished) {
    const bar = (label, value) => ({ label, value, text: write(value) });
    return (
      <BarsDiagram track="bg-tint" bars={[bar('Your guess', guess), bar('The answer', answer)]} />
    );
  }
  return (
    <>
      <View className="rounded-card bg-tint px-3 pb-1 pt-4">
        <Text
          variant={write(scale.max).length > LONGEST_LARGE_FIGURE ? 'subtitle' : 'heading'}
          tone="brand"
          figure
          aria-live="polite"
          className="text-center"
        >
          {write(guess)}
        </Text>
        <Slider
          hideLabel
          label="Your guess"
          stops={stops}
          value={guess}
          write={write}
          onChange={setGuess}
        />
      </View>
      <Button title="Check" variant="quiet" onPress={check} />
    </>
  );
}

function describePoint(diagram, at) {
  const write = valueWriter(diagram);
  const values = diagram.candles
    ? ['open', 'high', 'low', 'close'].map(
        (name, part) => `${name} ${write(diagram.candles[at][part])}`,
      )
    : diagram.series.map(({ name, values: all }) => `${name} ${write(all[at])}`);
  return `Point ${at + 1} of ${pointCount(diagram)}: ${values.join(', ')}`;
}

/** The arrows and the line between them let the chart be read and answered without seeing it. */
export function TapChart({ diagram, right: place, hint, finished, onFinish }) {
  const [at, setAt] = useState();
  const [misses, setMisses] = useState(0);
  const right = isWithin(place, at);
  const point = at !== undefined && describePoint(diagram, at);
  useAnnouncement(point);
  const move = (by) => setAt(clamp((at ?? -1) + by, 0, pointCount(diagram) - 1));

  function check() {
    feel(right);
    if (!right && misses + 1 < CHART_TRIES) setMisses(misses + 1);
    else onFinish({ right, title: right ? 'That’s the place' : 'It’s the place marked in green' });
  }

  const bands = [
    point && !(finished && right) && { from: at, to: at, tone: finished ? 'down' : 'brand' },
    finished && { from: place[0], to: place[1], tone: 'up' },
  ].filter(Boolean);

  return (
    <>
      <Diagram nested {...diagram} bands={bands} onPick={(point) => !finished && setAt(point)} />
      {!finished && (
        <>
          <View className="flex-row items-center gap-2">
            <IconButton
              repeatable
              icon="chevron-back"
              label="Earlier point"
              onPress={() => move(-1)}
            />
            <Text
              variant="detail"
              weight="bold"
              figure
              aria-live="polite"
              className="flex-1 text-center"
            >
              {point || 'Tap the chart, or step along it.'}
            </Text>
            <IconButton
              repeatable
              icon="chevron-forward"
              label="Later point"
              onPress={() => move(1)}
            />
          </View>
          <Button title="Check" variant="quiet" disabled={!point} onPress={check} />
          {misses > 0 && (
            <Verdict verdict="noted" title="Not there. Try once more." message={hint} />
          )}
        </>
      )}
    </>
  );
}
