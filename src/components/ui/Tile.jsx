import { View } from 'react-native';

import { Card } from './Card';
import { IconBox } from './Icon';
import { Text } from './Text';

/** A link the size of half a row, or a whole one if its words need it. Children go under its detail. */
export function Tile({ icon, tone, title, detail, onPress, children }) {
  return (
    <Card
      flush
      className="min-w-[47.5%] max-w-full grow flex-row items-center gap-3 p-3"
      onPress={onPress}
    >
      <IconBox icon={icon} tone={tone} />
      <View className="shrink grow">
        <Text weight="bold" figure>
          {title}
        </Text>
        <Text variant="detail">{detail}</Text>
        {children}
      </View>
    </Card>
  );
}
