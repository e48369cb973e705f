import { clsx } from 'clsx';

import { Icon, Text, Touchable } from '@/components/ui';

import { VERDICT_ICONS } from './verdicts';

const BOXES = {
  open: 'border-line bg-card',
  right: 'border-up bg-upTint',
  wrong: 'border-down bg-downTint',
};

export function Option({ ref, title, verdict, chosen, onPress }) {
  return (
    <Touchable
      ref={ref}
      role="radio"
      aria-checked={chosen}
      label={verdict === 'open' ? title : `${title} (${verdict} answer)`}
      className={clsx(
        'min-h-[52px] flex-row items-center gap-3 rounded-card border px-4 py-3',
        BOXES[verdict],
      )}
      onPress={onPress}
    >
      <Icon size={22} {...VERDICT_ICONS[verdict]} />
      <Text weight="bold" className="flex-1">
        {title}
      </Text>
    </Touchable>
  );
}
