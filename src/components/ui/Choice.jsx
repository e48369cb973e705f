import { Card } from './Card';
import { Icon } from './Icon';
import { Row } from './Row';

export function RadioMark({ selected }) {
  return selected ? (
    <Icon name="checkmark-circle" size={24} filled />
  ) : (
    <Icon name="ellipse" size={24} tone="soft" />
  );
}

/** One option of a radio group, as a card. It takes a Row's props. */
export function Choice({ selected, onPress, ...row }) {
  return (
    <Card
      flush
      role="radio"
      aria-checked={selected}
      variant={selected ? 'chosen' : 'plain'}
      className="px-4 py-1"
      onPress={onPress}
    >
      <Row trailing={<RadioMark selected={selected} />} {...row} />
    </Card>
  );
}
