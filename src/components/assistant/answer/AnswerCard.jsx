import { SUMS } from '@satlight/core/sumCards';

import { AlertCard } from '@/components/alerts/AlertCard';
import { BriefCard } from '@/components/brief/BriefCard';
import { TUTOR_CARDS } from '@/components/learn/tutor';
import { useCorrectCard } from '@/hooks/assistant/useThread';

import { SumCard } from './SumCard';

const FILLED_IN_HERE = {
  ...TUTOR_CARDS,
  brief: BriefCard,
  alert: (alert) => <AlertCard alert={alert} />,
};

/** Draws a skill's name and arguments. A card from a newer server that this app lacks is left out. */
export function AnswerCard({ answerId, index, card }) {
  const correct = useCorrectCard(answerId, index);
  const [sum, Card] = [SUMS[card.skill], FILLED_IN_HERE[card.skill]];
  if (sum) return <SumCard sum={sum} card={card} onCorrect={correct} />;
  return Card ? <Card {...card.args} /> : null;
}
