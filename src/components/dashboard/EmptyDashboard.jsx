import { useState } from 'react';

import { PathCard, StartCard } from '@/components/learn/start/StartCard';
import { Button, EmptyState, Row, RowGroup, Sheet, Text } from '@/components/ui';
import { usePathChoice } from '@/hooks/learn/useProgress';
import { useStanding } from '@/hooks/learn/useStanding';

import { STARTERS } from './starters';

function ChosenPath() {
  const path = useStanding().data?.path;
  return path && <PathCard path={path} />;
}

export function EmptyDashboard({ onAdd, onLayoutChosen }) {
  const [choosing, setChoosing] = useState(false);
  const { pathId } = usePathChoice();

  return (
    <>
      <EmptyState
        icon="grid"
        title="Make this screen yours"
        message="Pin the price, the market’s mood, the halving countdown and more."
      >
        <Button title="Add your first widget" icon="add" onPress={onAdd} />
        <Button title="Start from a layout" variant="quiet" onPress={() => setChoosing(true)} />
        <Sheet visible={choosing} title="Start from a layout" onClose={() => setChoosing(false)}>
          <RowGroup>
            {STARTERS.map(({ widgets, ...row }) => (
              <Row key={row.title} {...row} onPress={() => onLayoutChosen(widgets)} />
            ))}
          </RowGroup>
          <Text variant="detail">You can move, resize or remove any widget afterwards.</Text>
        </Sheet>
      </EmptyState>
      {pathId ? <ChosenPath /> : <StartCard />}
    </>
  );
}
