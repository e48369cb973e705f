import { clsx } from 'clsx';
import { View } from 'react-native';

import { useTheme } from '@/theme/useTheme';

import { Appear } from './Appear';
import { GradientFill } from './GradientFill';
import { SectionTitle } from './SectionTitle';
import { Touchable } from './Touchable';

const VARIANTS = {
  plain: 'rounded-card border border-line bg-card',
  chosen: 'rounded-card border border-brand bg-card',
  tint: 'rounded-card bg-tint',
  feature: 'overflow-hidden rounded-feature bg-featureInk',
};

/** `flush` leaves the padding to the caller. With `onPress` the whole card is a button. */
export function Card({ variant = 'plain', flush, className, style, children, ...props }) {
  const { colors, shadows } = useTheme();
  const Box = props.onPress ? Touchable : View;
  // A ring thickens the chosen card's border without moving its content.
  const boxShadow = { plain: shadows.card, chosen: `0 0 0 1px ${colors.brand}` }[variant];

  return (
    <Box
      className={clsx(VARIANTS[variant], !flush && 'p-4', className)}
      style={[{ boxShadow }, style]}
      {...props}
    >
      {variant === 'feature' && <GradientFill name="feature" />}
      {children}
    </Box>
  );
}

/** One of a page's cards, which fade in by `order`. */
export function TitledCard({ title, note, order, children }) {
  return (
    <Appear order={order}>
      <Card className="gap-3">
        <SectionTitle title={title} note={note} />
        {children}
      </Card>
    </Appear>
  );
}
