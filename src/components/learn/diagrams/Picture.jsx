import { Image } from 'expo-image';
import { useState } from 'react';

import { Card } from '@/components/ui';
import { radii } from '@/theme/tokens';

import { Caption } from './Caption';

const FRAME = { width: '100%', maxWidth: 420, alignSelf: 'center', borderRadius: radii.control };

export function Picture({ uri, caption }) {
  const [aspectRatio, setAspectRatio] = useState(3 / 2);

  return (
    <Card variant="tint" role="figure" className="gap-3">
      <Image
        source={uri}
        cachePolicy="none"
        loading="eager"
        accessibilityLabel={caption}
        contentFit="contain"
        style={{ ...FRAME, aspectRatio }}
        onLoad={({ source }) => setAspectRatio(source.width / source.height)}
      />
      <Caption>{caption}</Caption>
    </Card>
  );
}
