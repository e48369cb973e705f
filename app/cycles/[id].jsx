import { CYCLE_FIGURES } from '@satlight/core/cycleWording';
import { useLocalSearchParams } from 'expo-router';

import { FigureScreen } from '@/components/markets/cycles/FigureScreen';
import { NotFound } from '@/components/shell';

export default function CycleFigureRoute() {
  const { id } = useLocalSearchParams();
  return Object.keys(CYCLE_FIGURES).includes(id) ? <FigureScreen key={id} id={id} /> : <NotFound />;
}
