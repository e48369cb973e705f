import { SUMS } from '@satlight/core/sumCards';
import { memo } from 'react';
import { View } from 'react-native';

import { AlertCard } from '@/components/alerts/AlertCard';
import { BriefCard } from '@/components/brief/BriefCard';
import { TUTOR_CARDS } from '@/components/learn/tutor';
import { PortfolioCard } from '@/components/portfolio/PortfolioCard';
import { Markdown } from '@/components/reading/Markdown';
import { openRoute } from '@/utils/navigation';
import { SourceLink } from '@/components/reading/SourceLink';
import { Card, Row } from '@/components/ui';
import { isDelivered } from '@/domain/assistant/thread';
import { lessonRoute } from '@/domain/reading/links';
import { closeUnfinished } from '@/domain/reading/markdownText';
import { useAsk } from '@/hooks/assistant/useAsk';
import { useCorrectCard, useLiveText } from '@/hooks/assistant/useThread';
import { useOpenStory } from '@/hooks/news/useOpenStory';
import { useOnline } from '@/hooks/useOnline';

import { AnswerFooter } from './AnswerFooter';
import { FigureCard } from './FigureCard';
import { SumCard } from './SumCard';
import { TypingDots } from './TypingDots';
import { OtherReadings, Understood } from './Understood';

const FILLED_IN_HERE = {
  ...TUTOR_CARDS,
  brief: BriefCard,
  alert: (alert) => <AlertCard alert={alert} />,
};

/** Draws a skill's name and arguments. A card from a newer server that this app lacks is left out. */
function AnswerCard({ answerId, index, card }) {
  const correct = useCorrectCard(answerId, index);
  const [sum, Card] = [SUMS[card.skill], FILLED_IN_HERE[card.skill]];
  if (sum) return <SumCard sum={sum} card={card} onCorrect={correct} />;
  return Card ? <Card {...card.args} /> : null;
}

/** Stands in for an answer that failed, or was stopped before its first word. */
function RetryRow({ answer }) {
  const { retry } = useAsk();
  const look =
    answer.status === 'failed'
      ? {
          title: 'failed – retry',
          detail: answer.problem ?? 'The answer was cut off.',
          tone: 'down',
        }
      : { title: 'Stopped', detail: 'Tap to ask again.' };

  return (
    <Row
      {...look}
      icon="refresh"
      titleTone={look.tone}
      trailing={false}
      disabled={!useOnline()}
      className="-my-3"
      onPress={() => retry(answer)}
    />
  );
}

const TAIL = { borderBottomLeftRadius: 6 };

function AnswerText({ answer: { id, status, text, sources = [] }, onOpenStory }) {
  const arriving = useLiveText(id);
  if (status === 'streaming' && !arriving) return <TypingDots />;

  const shown = status === 'done' ? text : closeUnfinished(text || arriving);
  const stories = sources.filter(({ kind }) => kind === 'story');
  return shown ? <Markdown text={shown} stories={stories} onOpenStory={onOpenStory} /> : null;
}

function Source({ source, onOpenStory }) {
  return source.kind === 'lesson' ? (
    <SourceLink
      icon="book"
      title={`Lesson: ${source.title}`}
      onPress={() => openRoute(lessonRoute(source))}
    />
  ) : (
    <SourceLink
      icon="newspaper"
      title={`${source.source}: ${source.title}`}
      onPress={() => onOpenStory(source)}
    />
  );
}

export const Answer = memo(function Answer({ answer }) {
  const { status, text, figures = [], cards = [], sources = [], portfolioCard } = answer;
  const openStory = useOpenStory();
  const unlinked = sources.filter(({ id }) => !text.includes(`(story:${id})`));
  const Ending = isDelivered(answer) ? AnswerFooter : RetryRow;

  return (
    <Card
      role="article"
      aria-label="Answer"
      aria-live="polite"
      aria-busy={status === 'streaming'}
      className="gap-3"
      style={TAIL}
    >
      <AnswerText answer={answer} onOpenStory={openStory} />
      {figures.map((figure, index) => (
        <FigureCard key={index} {...figure} />
      ))}
      {cards.map((card, index) => (
        <AnswerCard key={index} answerId={answer.id} index={index} card={card} />
      ))}
      {portfolioCard && <PortfolioCard />}
      <OtherReadings title="Or did you mean" questions={answer.choices} />
      {unlinked.length > 0 && (
        <View className="-mb-3 -mt-2">
          {unlinked.map((source, index) => (
            <Source key={index} source={source} onOpenStory={openStory} />
          ))}
        </View>
      )}
      <Understood answer={answer} />
      {status !== 'streaming' && <Ending answer={answer} />}
    </Card>
  );
});
