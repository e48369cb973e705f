import { isLocked } from '@satlight/core/lessons';
import { router } from 'expo-router';
import { useDeferredValue, useState } from 'react';
import { Keyboard, View } from 'react-native';

import { DefinitionSheet } from '@/components/reading/DefinitionSheet';
import { Header, ListScreen } from '@/components/shell';
import {
  Badge,
  Button,
  Divider,
  EmptyState,
  PremiumBadge,
  Resource,
  Row,
  RowsSkeleton,
  SearchField,
  SectionTitle,
} from '@/components/ui';
import { passageKey } from '@/domain/learn/search';
import { useSearch } from '@/hooks/learn/useSearch';
import { useRefreshShown } from '@/hooks/useRefreshShown';
import { useTier } from '@/hooks/useTier';
import { countOf } from '@/utils/format';

import { lessonPath } from '../routes';

function LessonResult({ lesson, excerpt }) {
  const { limits } = useTier();
  return (
    <Row
      icon="school"
      title={lesson.title}
      detail={excerpt ?? lesson.summary}
      trailing={isLocked(lesson, limits) ? <PremiumBadge /> : <Badge title="Lesson" />}
      onPress={() =>
        router.navigate({
          pathname: lessonPath(lesson),
          params: excerpt && { find: passageKey(excerpt) },
        })
      }
    />
  );
}

function NoResults({ texts: { status }, onClear }) {
  if (status === 'loading') return <RowsSkeleton />;
  const message =
    status === 'failed'
      ? 'Some lessons couldn’t be loaded, so their text wasn’t searched. Check your connection.'
      : 'Try another word, or check the spelling.';

  return (
    <EmptyState icon="search" title="Nothing found" message={message}>
      <Button title="Browse the glossary" variant="quiet" onPress={onClear} />
    </EmptyState>
  );
}

export function SearchScreen() {
  const [typed, setTyped] = useState('');
  const [topicId, setTopicId] = useState(null);
  const query = useDeferredValue(typed.trim());
  const { courses, glossary, texts, results } = useSearch(query);

  const refreshBoth = useRefreshShown();
  const define = (id) => {
    Keyboard.dismiss();
    setTopicId(id);
  };
  const heading = query
    ? { title: 'Lessons and terms', note: countOf(results.length, 'result') }
    : { title: 'Glossary', note: countOf(results.length, 'term') };

  return (
    <>
      <ListScreen
        header={
          <Header
            pageTitle="Search"
            backTo="/learn"
            middle={
              <SearchField
                autoFocus
                label="Search lessons and terms"
                placeholder="Lessons and terms"
                value={typed}
                onChangeText={setTyped}
              />
            }
          />
        }
        keyboardDismissMode="on-drag"
        data={results}
        keyExtractor={({ lesson, term }) => (lesson ? `lesson:${lesson.id}` : term.id)}
        renderItem={({ item: { lesson, excerpt, term } }) =>
          lesson ? (
            <LessonResult lesson={lesson} excerpt={excerpt} />
          ) : (
            // The icon tells a term from a lesson, which the glossary alone does not need.
            <Row
              icon={query ? 'text' : undefined}
              title={term.title}
              detail={term.definition}
              onPress={() => define(term.id)}
            />
          )
        }
        ItemSeparatorComponent={Divider}
        ListHeaderComponent={
          <View className="gap-3 pt-2">
            {glossary.data && !courses.data && (
              <Resource of={courses} what="the lessons" skeleton={null} />
            )}
            <Resource of={{ ...glossary, refresh: refreshBoth }} what="the glossary">
              {() => results.length > 0 && <SectionTitle {...heading} />}
            </Resource>
          </View>
        }
        ListEmptyComponent={
          courses.data && glossary.data && <NoResults texts={texts} onClear={() => setTyped('')} />
        }
      />
      {topicId && <DefinitionSheet topicId={topicId} onClose={() => setTopicId(null)} />}
    </>
  );
}
