import { router } from 'expo-router';
import { View } from 'react-native';

import { Card, Chip, ChipRow, ProgressBar, Row, Text } from '@/components/ui';
import { usePathChoice } from '@/hooks/learn/useProgress';
import { useCramped } from '@/hooks/useCramped';

import { describeStep, PATH_DETAILS, START_QUESTION } from './paths';

const openPath = () => router.navigate('/path');

export function PathCard({ path: { id, steps, done, next, percent }, onPress = openPath }) {
  const { icon, title } = PATH_DETAILS[id];

  return (
    <Card flush className="px-4 pb-3">
      <Row
        icon={next ? icon : 'checkmark-done'}
        tone={next ? 'brand' : 'up'}
        title={title}
        detail={
          next ? `Your path · next: ${describeStep(next).title}` : 'Path complete · choose another'
        }
        value={`${done} of ${steps.length}`}
        trailing={false}
        onPress={onPress}
      />
      <ProgressBar label="Your path" percent={percent} />
    </Card>
  );
}

/** The one question that starts a path. */
export function StartCard() {
  const { choose } = usePathChoice();
  const withIcons = !useCramped();
  function start(id) {
    choose(id);
    openPath();
  }

  return (
    <Card flush className="gap-2 px-4 pb-3 pt-4">
      <View>
        <Text variant="subtitle" role="heading" aria-level={2}>
          {START_QUESTION}
        </Text>
        <Text variant="detail">Get a path of lessons and things to try.</Text>
      </View>
      <ChipRow>
        {Object.entries(PATH_DETAILS).map(([id, { answer, icon }]) => (
          <Chip key={id} accent title={answer} icon={withIcons && icon} onPress={() => start(id)} />
        ))}
        <Chip
          title="Find my level"
          icon={withIcons && 'compass'}
          onPress={() => router.navigate('/placement')}
        />
      </ChipRow>
    </Card>
  );
}
