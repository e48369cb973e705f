import { clsx } from 'clsx';
import { Children, Fragment } from 'react';
import { View } from 'react-native';

import { useCramped } from '@/hooks/useCramped';

import { Card } from './Card';
import { Icon, IconBox } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const NEEDED_WIDTH = 260;

/** With large text on a small phone, the icon gives its room to the words. */
function RowIcon(props) {
  return useCramped(NEEDED_WIDTH) ? null : <IconBox {...props} />;
}

/** `leading` replaces the icon box, and `trailing` the chevron of a row that can be pressed. */
export function Row({
  icon,
  tone,
  leading,
  title,
  titleTone,
  detail,
  value,
  trailing,
  className,
  ...props
}) {
  const Box = props.onPress ? Touchable : View;

  return (
    <Box className={clsx('min-h-16 flex-row items-center gap-3 py-3', className)} {...props}>
      {leading ?? (icon && <RowIcon icon={icon} tone={tone} />)}
      <View className="flex-1">
        <Text weight="bold" tone={titleTone}>
          {title}
        </Text>
        {detail ? <Text variant="detail">{detail}</Text> : null}
      </View>
      {value !== undefined && (
        <Text variant="detail" figure>
          {value}
        </Text>
      )}
      {trailing ?? (props.onPress && <Icon name="chevron-forward" size={18} tone="soft" />)}
    </Box>
  );
}

export function Divider() {
  return <View className="h-px bg-line" />;
}

/** Rows with hairlines between them, in a card unless `bare`. */
export function RowGroup({ bare, className, children, ...props }) {
  const rows = Children.toArray(children).map((row, index) => (
    <Fragment key={row.key}>
      {index > 0 && <Divider />}
      {row}
    </Fragment>
  ));

  return bare ? (
    <View className={className} {...props}>
      {rows}
    </View>
  ) : (
    <Card flush className={clsx('px-4', className)} {...props}>
      {rows}
    </Card>
  );
}

/** A virtualised list has no one parent to be its card, so each row draws its part of one. */
export function CardPart({ first, last, children }) {
  return (
    <View
      className={clsx(
        'border-x border-line bg-card px-4',
        first && 'rounded-t-card border-t',
        last && 'rounded-b-card border-b',
      )}
    >
      {!first && <Divider />}
      {children}
    </View>
  );
}
