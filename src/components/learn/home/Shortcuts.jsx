import { router } from 'expo-router';

import { Card, IconBox, Text, Touchable } from '@/components/ui';
import { format } from '@/utils/format';

function Shortcut({ href, title, detail, ...icon }) {
  return (
    <Touchable
      className="min-w-[24%] grow items-center py-1.5"
      onPress={() => router.navigate(href)}
    >
      <IconBox {...icon} />
      <Text variant="detail" weight="bold" tone="ink" className="mt-1">
        {title}
      </Text>
      <Text variant="caption">{detail}</Text>
    </Touchable>
  );
}

/** One row, so that the courses begin on the first screen. */
export function Shortcuts({ standing: { due, passed, lessons } }) {
  return (
    <Card flush className="flex-row flex-wrap px-1 py-1.5">
      <Shortcut
        href="/review"
        icon="refresh"
        tone={due.length > 0 ? 'gold' : 'brand'}
        title="Review"
        detail={due.length > 0 ? `${format.number(due.length)} due today` : 'None due'}
      />
      <Shortcut href="/practice" icon="flask" title="Practice" detail="Try things" />
      <Shortcut href="/mastery" icon="planet" title="Mastery" detail="Your map" />
      <Shortcut
        href="/progress"
        icon="ribbon"
        title="Progress"
        detail={`${passed} of ${lessons.length}`}
      />
    </Card>
  );
}
