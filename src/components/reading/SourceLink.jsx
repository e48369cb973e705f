import { Icon, Text, Touchable } from '@/components/ui';

/** One line that leads to further reading. */
export function SourceLink({ icon, title, onPress }) {
  return (
    <Touchable role="link" className="min-h-11 flex-row items-center gap-2 py-1" onPress={onPress}>
      <Icon name={icon} size={17} />
      <Text variant="detail" weight="bold" tone="brand" numberOfLines={2} className="flex-1">
        {title}
      </Text>
    </Touchable>
  );
}
