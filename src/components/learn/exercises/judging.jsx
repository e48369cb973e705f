import { clsx } from 'clsx';
import { Fragment, useState } from 'react';
import { View } from 'react-native';

import { Appear, Badge, Button, Icon, IconBox, Text, Touchable } from '@/components/ui';
import { shuffleWith } from '@/domain/learn/quiz';
import { countOf } from '@/utils/format';

import { feel, Option, useAnnouncement } from '../answering';

function Sentence({ text, flag, shown, missed, onPress }) {
  const remark = flag ? `${missed ? 'Missed' : 'Red flag'}: ${flag}` : 'This part is harmless.';
  useAnnouncement(shown && !missed && remark);

  return (
    <Touchable
      className={clsx(
        'min-h-11 justify-center gap-1 rounded-control px-3 py-2',
        shown && flag ? 'bg-downTint' : 'bg-card',
      )}
      onPress={onPress}
    >
      <Text>{text}</Text>
      {shown && (
        <View role="alert" className="flex-row gap-1.5">
          <Icon
            filled
            size={16}
            name={flag ? 'flag' : 'remove-circle'}
            tone={flag ? 'down' : 'soft'}
          />
          <Text variant="detail" weight="bold" tone={flag ? 'down' : 'soft'} className="flex-1">
            {remark}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

export function Flags({ sender, parts, finished, onFinish }) {
  const [tapped, setTapped] = useState([]);
  const total = parts.filter(({ flag }) => flag).length;
  const foundIn = (places) => places.filter((at) => parts[at].flag).length;

  function end(places) {
    const [found, alarms] = [foundIn(places), places.length - foundIn(places)];
    const title = `You found ${found} of ${total}${alarms ? `, with ${countOf(alarms, 'false alarm')}` : ''}`;
    onFinish({ right: found === total && alarms === 0, title });
  }

  function tap(at) {
    const places = [...tapped, at];
    feel(parts[at].flag);
    setTapped(places);
    if (foundIn(places) === total) end(places);
  }

  return (
    <>
      <View className="gap-1.5 rounded-card bg-tint p-2">
        <View className="flex-row items-center gap-1 pr-1">
          <IconBox round icon="person-circle" filled />
          <Text variant="detail" weight="bold" tone="ink" className="flex-1">
            {sender}
          </Text>
          <Badge icon="flag" tone="down" title={`${foundIn(tapped)} of ${total}`} />
        </View>
        {parts.map((part, at) => {
          const missed = finished && part.flag && !tapped.includes(at);
          return (
            <Sentence
              key={at}
              {...part}
              shown={tapped.includes(at) || missed}
              missed={missed}
              onPress={finished || tapped.includes(at) ? undefined : () => tap(at)}
            />
          );
        })}
      </View>
      {!finished && (
        <Button
          title="Show me"
          variant="link"
          size="small"
          className="-my-2 self-center"
          onPress={() => end(tapped)}
        />
      )}
    </>
  );
}

function Line({ own, text }) {
  return (
    <Appear>
      <View
        className={clsx(
          'rounded-card px-3.5 py-2.5',
          own ? 'ml-8 self-end rounded-br-md bg-brand' : 'mr-4 self-start rounded-bl-md bg-tint',
        )}
      >
        <Text weight={own ? 'bold' : 'medium'} tone={own ? 'onBrand' : 'ink'}>
          {text}
        </Text>
      </View>
    </Appear>
  );
}

export function Story({ scenes, seed, onFinish }) {
  const [turns, setTurns] = useState([{ scene: Object.values(scenes)[0] }]);
  const { text, choices } = turns.at(-1).scene;
  const shuffle = shuffleWith(seed);
  const offered = turns.map(({ scene }) => shuffle(Object.keys(scene.choices ?? {}))).at(-1);
  useAnnouncement(turns.length > 1 && text);

  function choose(said) {
    const scene = scenes[choices[said]];
    setTurns([...turns, { said, scene }]);
    if (!scene.end) return;
    const right = scene.end === 'good';
    feel(right);
    onFinish({ right, title: right ? 'That ended well' : 'That ended badly' });
  }

  return (
    <>
      <View aria-live="polite" className="gap-2">
        {turns.map(({ said, scene }, at) => (
          <Fragment key={at}>
            {said && <Line own text={said} />}
            <Line text={scene.text} />
          </Fragment>
        ))}
      </View>
      {offered.map((said) => (
        <Option
          key={`${turns.length} ${said}`}
          title={said}
          mark={<Icon name="arrow-forward-circle" size={22} />}
          onPress={() => choose(said)}
        />
      ))}
    </>
  );
}
