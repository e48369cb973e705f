import { View } from 'react-native';

import { format } from '@/utils/format';

import { Badge } from './Badge';
import { Button } from './Button';
import { Card } from './Card';
import { IconBox } from './IconBox';
import { RowsSkeleton } from './Skeleton';
import { Text } from './Text';

/** The time of a resource that is showing saved data; nothing while it is fresh. */
export function AsOf({ resource, prefix = 'Saved' }) {
  if (resource.status !== 'saved') return null;
  return (
    <Badge
      tone="gold"
      icon="time"
      title={`${prefix} · as of ${format.moment(resource.asOf)}`}
      className="self-start"
    />
  );
}

/** `bare` leaves out the card, for use inside another. */
export function RetryCard({ what, error, onRetry, bare }) {
  const Box = bare ? View : Card;
  return (
    <Box role="alert" className="items-center justify-center gap-2">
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
