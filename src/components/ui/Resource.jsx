import { clsx } from 'clsx';
import { View } from 'react-native';

import { format } from '@/utils/format';

import { Badge } from './Badge';
import { Button } from './Button';
import { Card } from './Card';
import { IconBox } from './Icon';
import { RowsSkeleton } from './Skeleton';
import { Text } from './Text';

/**
 * The time of figures that are not fresh, and nothing while they are. They are "Saved" when the
 * server is out of reach, and "Delayed" when it is the server's sources that fail. It takes a
 * `resource`, or a `part` of a reply that has its own `at`. `plain` fits where a badge would not.
 */
export function AsOf({ resource, part = resource.data, prefix, plain }) {
  if (resource ? resource.status !== 'saved' : !part.refreshFailed) return null;
  const time = `as of ${format.moment(resource?.asOf ?? part.at)}`;
  if (plain) {
    return (
      <Text variant="caption" weight="bold" tone="gold">
        {prefix ? `${prefix} · ${time}` : time}
      </Text>
    );
  }
  const reason = prefix ?? (resource?.refreshFailed || part?.refreshFailed ? 'Delayed' : 'Saved');
  return <Badge tone="gold" icon="time" title={`${reason} · ${time}`} className="self-start" />;
}

/** `bare` leaves out the card, for use inside another, whose spare room it takes. */
export function RetryCard({ what, error, onRetry, bare }) {
  const Box = bare ? View : Card;
  return (
    <Box role="alert" className={clsx('items-center justify-center gap-2', bare && 'grow')}>
      <IconBox icon="cloud-offline" />
      <View>
        <Text weight="bold" className="text-center">
          Couldn’t load {what}
        </Text>
        <Text variant="detail" className="text-center">
          {error.message}
        </Text>
      </View>
      <Button title="Retry" icon="refresh" variant="quiet" size="small" onPress={onRetry} />
    </Box>
  );
}

/**
 * Shows server data in whichever state it is in: loading, failed, empty, saved or loaded.
 * `children(data)` draws it, and `empty(data)` returns what to show instead when there is nothing.
 * With `ownAsOf` the children place `<AsOf>` themselves.
 */
export function Resource({
  of: resource,
  what,
  skeleton = <RowsSkeleton />,
  empty,
  bare,
  ownAsOf,
  children,
}) {
  if (resource.status === 'loading') {
    return (
      <View accessible role="progressbar" aria-label={`Loading ${what}`} className="gap-3">
        {skeleton}
      </View>
    );
  }
  if (resource.status === 'failed') {
    return <RetryCard what={what} error={resource.error} onRetry={resource.refresh} bare={bare} />;
  }
  return (
    <>
      {!ownAsOf && <AsOf resource={resource} />}
      {empty?.(resource.data) || children(resource.data)}
    </>
  );
}
