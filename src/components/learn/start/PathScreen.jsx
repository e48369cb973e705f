import { clsx } from 'clsx';
import { router } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';

import { openRoute } from '@/utils/navigation';
import { Header, Screen } from '@/components/shell';
import {
  Badge,
  Button,
  Card,
  Choice,
  GradientFill,
  Icon,
  Resource,
  Row,
  RowGroup,
  Sheet,
  Text,
  Touchable,
} from '@/components/ui';
import { usePathChoice, useTasks } from '@/hooks/learn/useProgress';
import { useStanding } from '@/hooks/learn/useStanding';

import { FeatureProgress } from '../featureParts';
import { describeStep, PATH_DETAILS, START_QUESTION } from './paths';

const MARKS = {
  done: { box: 'bg-up', icon: { name: 'checkmark', tone: 'card', filled: true } },
  next: { box: 'bg-brand', icon: { tone: 'onBrand', filled: true } },
  lesson: { box: 'bg-tint' },
  task: { box: 'bg-goldTint', icon: { tone: 'gold' } },
};

const railOf = (step) => step && (step.done ? 'bg-up' : 'bg-line');

function Stop({ step, isNext, previous, last, onPress }) {
  const { title, detail, icon } = describeStep(step);
  const mark =
    MARKS[(step.done && 'done') || (isNext && 'next') || (step.lesson ? 'lesson' : 'task')];

  return (
    <Touchable className="min-h-[68px] flex-row items-center gap-3" onPress={onPress}>
      <View className="items-center self-stretch">
        <View className={clsx('w-0.5 grow', railOf(previous))} />
        <View
          className={clsx(
            'h-11 w-11 items-center justify-center overflow-hidden rounded-full',
            mark.box,
          )}
        >
          {isNext && <GradientFill />}
          <Icon name={icon} {...mark.icon} />
        </View>
        <View className={clsx('w-0.5 grow', !last && railOf(step))} />
      </View>
      <View className="flex-1 py-2">
        <Text weight="bold">{title}</Text>
        <Text variant="detail">{step.done ? 'Done' : detail}</Text>
      </View>
      {isNext && <Badge title="Next" />}
    </Touchable>
  );
}

function Trail({ path: { id, steps, done, next, percent }, onOpen }) {
  const { answer, title } = PATH_DETAILS[id];

  return (
    <>
      <Card variant="feature">
        <FeatureProgress
          eyebrow={answer}
          title={title}
          detail={
            next ? `${done} of ${steps.length} done, in any order` : 'You’ve finished this path.'
          }
          ring={{ label: 'Path progress', percent }}
        />
      </Card>
      <Card flush className="px-4 py-1">
        {steps.map((step, at) => (
          <Stop
            key={at}
            step={step}
            isNext={step === next}
            previous={steps[at - 1]}
            last={at === steps.length - 1}
            onPress={() => onOpen(step)}
          />
        ))}
      </Card>
    </>
  );
}

function Answers({ onChosen }) {
  const { pathId, choose } = usePathChoice();
  function pick(id) {
    choose(id);
    onChosen?.();
  }

  return (
    <View role="radiogroup" aria-label={START_QUESTION} className="gap-2">
      {Object.entries(PATH_DETAILS).map(([id, { answer, icon, title }]) => (
        <Choice
          key={id}
          icon={icon}
          title={answer}
          detail={title}
          selected={id === pathId}
          onPress={() => pick(id)}
        />
      ))}
    </View>
  );
}

export function PathScreen() {
  const standing = useStanding();
  const { visit } = useTasks();
  const [changing, setChanging] = useState(false);
  const path = standing.data?.path;
  const [change, close] = [true, false].map((on) => () => setChanging(on));

  function open(step) {
    const route = describeStep(step);
    if (route.doneOnVisit) visit(step.taskId);
    openRoute(route);
  }

  const action = path?.next
    ? { title: path.done > 0 ? 'Continue' : 'Start', icon: 'play', onPress: () => open(path.next) }
    : { title: 'Choose another path', onPress: change };

  return (
    <Screen
      header={<Header title="Your path" backTo="/learn" />}
      footer={path && <Button {...action} />}
    >
      <Resource of={standing} what="the courses">
        {() => (
          <>
            {path ? (
              <Trail path={path} onOpen={open} />
            ) : (
              <>
                <Text variant="title" role="heading" aria-level={2}>
                  {START_QUESTION}
                </Text>
                <Answers />
              </>
            )}
            <RowGroup>
              <Row
                icon="compass"
                title="Know some of it already?"
                detail="Find your level in three minutes"
                onPress={() => router.navigate('/placement')}
              />
              {path?.next && (
                <Row
                  icon="swap-horizontal"
                  title="Change your path"
                  detail="What you’ve done still counts"
                  onPress={change}
                />
              )}
            </RowGroup>
          </>
        )}
      </Resource>
      <Sheet visible={changing} title={START_QUESTION} onClose={close}>
        <Answers onChosen={close} />
      </Sheet>
    </Screen>
  );
}
