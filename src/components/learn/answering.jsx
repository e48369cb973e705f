import { clsx } from 'clsx';
import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { Appear, Icon, Text, Touchable } from '@/components/ui';
import { haptics } from '@/utils/haptics';

// What quizzes, exercises and sandboxes share: something to pick, and what is said about it.

const VERDICTS = {
  open: { tint: 'bg-card', edge: 'border-line', icon: { name: 'ellipse', tone: 'soft' } },
  right: {
    tint: 'bg-upTint',
    edge: 'border-up',
    icon: { name: 'checkmark-circle', tone: 'up', filled: true },
  },
  wrong: {
    tint: 'bg-downTint',
    edge: 'border-down',
    icon: { name: 'close-circle', tone: 'down', filled: true },
  },
  noted: {
    tint: 'bg-goldTint',
    edge: 'border-goldFill',
    icon: { name: 'bulb', tone: 'gold', filled: true },
  },
};

export const verdictOf = (right) => (right ? 'right' : 'wrong');

export const feel = (right) => haptics[right ? 'success' : 'failure']();

/** Speaks each new `text`. A browser lacks this call, and speaks alerts and live regions by itself. */
export function useAnnouncement(text) {
  useEffect(() => {
    if (text) AccessibilityInfo.announceForAccessibilityWithOptions?.(text, { queue: true });
  }, [text]);
}

/** `mark` replaces the verdict's icon, and `detail` goes under the title. */
export function Option({ title, detail, verdict = 'open', mark, ...control }) {
  const { tint, edge, icon } = VERDICTS[verdict];
  return (
    <Touchable
      className={clsx(
        'min-h-[52px] flex-row items-center gap-3 rounded-card border px-3.5 py-3',
        tint,
        edge,
      )}
      {...control}
    >
      {mark ?? <Icon size={22} {...icon} />}
      <View className="flex-1">
        <Text weight="bold">{title}</Text>
        {detail && (
          <Text variant="detail" weight="bold" tone={icon.tone}>
            {detail}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

/** A question's options, in `order`. Once an answer is `given`, they show which was right. */
export function Options({ options, answer, order, given, rightRef, onAnswer }) {
  function choose(choice) {
    const right = choice === answer;
    feel(right);
    onAnswer({ choice, right });
  }

  return (
    <View role="radiogroup" aria-label="Answers" className="gap-2.5">
      {order.map((choice) => {
        const chosen = choice === given?.choice;
        const verdict =
          given && (chosen || choice === answer) ? verdictOf(choice === answer) : undefined;
        return (
          <Option
            key={choice}
            ref={choice === answer ? rightRef : null}
            role="radio"
            aria-checked={chosen}
            label={verdict ? `${options[choice]} (${verdict} answer)` : options[choice]}
            title={options[choice]}
            verdict={verdict}
            onPress={given ? undefined : () => choose(choice)}
          />
        );
      })}
    </View>
  );
}

/** A verdict in words, which is also spoken. It is `bare` on a panel of its own. */
export function Verdict({ verdict, title, message, bare, children }) {
  const { tint, icon } = VERDICTS[verdict];
  useAnnouncement([title, message].join('. '));

  return (
    <Appear key={title + message} fromY={4}>
      <View role="alert" className={clsx('gap-1.5', !bare && ['rounded-control p-3', tint])}>
        <View className="flex-row items-center gap-2">
          <Icon size={bare ? 22 : 18} {...icon} />
          <Text
            variant={bare ? 'subtitle' : 'body'}
            weight="bold"
            tone={icon.tone}
            className="flex-1"
          >
            {title}
          </Text>
        </View>
        {message && <Text>{message}</Text>}
        {children}
      </View>
    </Appear>
  );
}

/** What is said once a question is answered: why the picked option fails, then why the right one holds. */
export function AnswerVerdict({
  question: { explanation, whys },
  given: { choice, right },
  ...props
}) {
  const why = !right && whys[choice];
  const heading =
    choice === undefined
      ? { verdict: 'noted', title: 'Here’s the answer' }
      : { verdict: verdictOf(right), title: right ? 'That’s right' : 'Not quite' };

  return (
    <Verdict {...heading} message={why || explanation} {...props}>
      {why && <Text tone="soft">{explanation}</Text>}
    </Verdict>
  );
}

/** An option as it is looked back on, with the `reason` that it is right or wrong. */
export function Marked({ verdict, title, reason }) {
  const { tint, icon } = VERDICTS[verdict];
  return (
    <View accessible className={clsx('flex-row gap-2 rounded-control px-3 py-2.5', tint)}>
      <Icon size={18} {...icon} />
      <View className="flex-1 gap-0.5">
        <Text variant="detail" weight="bold" tone={icon.tone}>
          {title}
        </Text>
        {reason && (
          <Text variant="detail" tone="ink">
            {reason}
          </Text>
        )}
      </View>
    </View>
  );
}

/** A question with the `choice` that was made, if it was wrong, and the right answer. */
export function Explained({ question: { question, options, answer, whys, explanation }, choice }) {
  return (
    <View className="gap-2">
      <Text weight="bold">{question}</Text>
      {choice !== answer && options[choice] && (
        <Marked verdict="wrong" title={`You picked: ${options[choice]}`} reason={whys[choice]} />
      )}
      <Marked verdict="right" title={options[answer]} reason={explanation} />
    </View>
  );
}
