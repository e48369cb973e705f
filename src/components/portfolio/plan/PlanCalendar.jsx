import { clsx } from 'clsx';
import { getCalendars } from 'expo-localization';
import { useState } from 'react';
import { View } from 'react-native';

import { Icon, IconButton, Text, Touchable } from '@/components/ui';
import { lastSevenBuyDays, monthOf, weeksOf } from '@/domain/plan/calendar';
import { useCramped } from '@/hooks/useCramped';
import { format } from '@/utils/format';

import { logPlanBuy } from '../routes';

// Expo counts from Sunday as 1. Some browsers do not say, and there the week starts on Monday.
const FIRST_WEEKDAY = (getCalendars()[0].firstWeekday ?? 2) - 1;

const MARKS = {
  logged: { box: 'bg-upTint', tone: 'up', icon: 'checkmark', words: 'logged' },
  due: {
    box: 'border border-brand bg-tint',
    tone: 'brand',
    icon: 'add',
    words: 'log a buy',
    loggable: true,
  },
  missed: {
    box: 'bg-tint',
    tone: 'brand',
    icon: 'remove',
    words: 'missed, log a buy',
    loggable: true,
  },
  paused: { box: 'bg-goldTint', tone: 'gold', icon: 'pause', words: 'paused' },
  ahead: { tone: 'soft', words: 'a buy day to come' },
  outside: { tone: 'soft', words: 'not a plan day' },
};

function Day({ date, mark: { box, tone, icon, words, loggable }, numbered }) {
  const cramped = useCramped();
  const label = `${format.date(date, 'weekdayAndDay')}, ${words}`;
  const [Box, props] = loggable
    ? [Touchable, { label, onPress: () => logPlanBuy(date) }]
    : [View, { accessible: true, role: 'img', 'aria-label': label }];

  return (
    <Box className="min-h-11 flex-1 items-center justify-center" {...props}>
      <View
        className={clsx(
          'items-center justify-center rounded-full',
          cramped && !numbered ? 'h-8 w-8' : 'h-9 w-9',
          box ?? (!numbered && 'border border-line'),
        )}
      >
        {numbered && (
          <Text
            variant="detail"
            weight="bold"
            tone={tone}
            maxFontSizeMultiplier={1.2}
            className="-mb-1"
          >
            {format.number(Number(date.slice(-2)))}
          </Text>
        )}
        <View className="min-h-2.5">
          {icon && <Icon name={icon} size={numbered ? 10 : 18} tone={tone} />}
        </View>
      </View>
    </Box>
  );
}

function DayNames({ days, style = 'weekdayInitial' }) {
  return (
    <View aria-hidden className="flex-row">
      {days.map((date) => (
        <Text key={date} variant="caption" className="flex-1 text-center">
          {format.date(date, style)}
        </Text>
      ))}
    </View>
  );
}

/** The last seven buy days. `markOf(date)` names each day's mark. */
export function RecentDays({ plan, today, markOf }) {
  const days = lastSevenBuyDays(plan, today);
  return (
    <View className="-mx-2">
      <View className="flex-row">
        {days.map((date) => (
          <Day key={date} date={date} mark={MARKS[markOf(date)]} />
        ))}
      </View>
      <DayNames days={days} style={plan.every === 'day' ? undefined : 'day'} />
    </View>
  );
}

/** A month at a time, from the plan's first to this one. */
export function PlanMonths({ plan: { startDate }, today, markOf }) {
  const [month, setMonth] = useState(monthOf(today));
  const weeks = weeksOf(month, FIRST_WEEKDAY);

  return (
    <View className="-mx-2">
      <View className="flex-row items-center justify-between">
        <IconButton
          repeatable
          icon="chevron-back"
          label="Previous month"
          variant="plain"
          disabled={month <= startDate}
          onPress={() => setMonth(monthOf(month, -1))}
        />
        <Text weight="bold" aria-live="polite">
          {format.date(month, 'month')}
        </Text>
        <IconButton
          repeatable
          icon="chevron-forward"
          label="Next month"
          variant="plain"
          disabled={month >= monthOf(today)}
          onPress={() => setMonth(monthOf(month, 1))}
        />
      </View>
      <DayNames days={weeks[0]} />
      {weeks.map((week) => (
        <View key={week[0]} className="flex-row">
          {week.map((date) =>
            monthOf(date) === month ? (
              <Day numbered key={date} date={date} mark={MARKS[markOf(date)]} />
            ) : (
              <View key={date} className="flex-1" />
            ),
          )}
        </View>
      ))}
    </View>
  );
}
