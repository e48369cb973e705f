import { View } from 'react-native';

import {
  AsOf,
  Button,
  Card,
  Icon,
  IconButton,
  Resource,
  RetryCard,
  Skeleton,
  Text,
  Touchable,
} from '@/components/ui';

import { Notice, useCell } from './parts';

function Preview({ title, grip, children }) {
  return (
    <View className="grow gap-2 px-4 pt-4">
      <View className="flex-row items-center gap-1.5 pr-6">
        {grip && <Icon name="reorder-three" size={16} />}
        <Text variant="eyebrow" numberOfLines={1} className="shrink">
          {title}
        </Text>
      </View>
      {children}
    </View>
  );
}

/**
 * A widget's card, with a `title` and across from it a `note`. A tap anywhere opens its screen.
 * The card may hold controls, so it is the title that keyboards and screen readers press.
 */
export function WidgetCard({ title, note, feature, onOpen, children }) {
  const { widget, type, config, preview, onEdit, onOptions } = useCell();
  const roomy = widget.size !== 'S';
  if (preview) {
    return (
      <Preview title={title} grip={roomy}>
        {children}
      </Preview>
    );
  }

  const open = onOpen ?? (() => type.open(config));

  return (
    <Card
      role="group"
      label={type.title}
      accessible={false}
      tabIndex={-1}
      variant={feature ? 'feature' : 'plain'}
      className="grow gap-2"
      onPress={open}
      onLongPress={onEdit}
    >
      <View className="flex-row items-start gap-2">
        <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
          <Touchable
            label={`${title}, open`}
            className="-my-3.5 min-h-11 shrink grow justify-center py-3.5"
            onPress={open}
            onLongPress={onEdit}
          >
            <Text variant="eyebrow" tone={feature ? 'onFeatureSoft' : 'soft'}>
              {title}
            </Text>
          </Touchable>
          {roomy && note}
        </View>
        {roomy && onOptions && (
          <IconButton
            icon="options"
            label={`${type.title} options`}
            variant="plain"
            className="-my-3.5 -ml-2 -mr-3"
            onPress={onOptions}
          />
        )}
      </View>
      {children}
    </Card>
  );
}

const skeletonFor = (size) => (
  <>
    <Skeleton className="h-8 w-3/5 max-w-56" />
    <Skeleton className={size === 'Full' ? 'h-80' : 'h-14'} />
    {size === 'Full' && <Skeleton className="h-24" />}
  </>
);

/**
 * A widget's card around server data, in whichever state that is. `children(data)` draws it. Saved
 * data shows its time in place of the `note`.
 */
export function ResourceCard({ of: resource, what, savedAs, note, children, ...card }) {
  const { size } = useCell().widget;
  const saved = resource.status === 'saved';

  if (resource.status === 'failed') {
    return (
      <WidgetCard {...card} note={note}>
        {size === 'S' ? (
          <Notice role="alert" icon="cloud-offline" message={`Couldn’t load ${what}`}>
            <Button title="Retry" variant="quiet" size="small" onPress={resource.refresh} />
          </Notice>
        ) : (
          <View className="grow justify-center">
            <RetryCard bare what={what} error={resource.error} onRetry={resource.refresh} />
          </View>
        )}
      </WidgetCard>
    );
  }
  return (
    <WidgetCard {...card} note={saved ? <AsOf resource={resource} prefix={savedAs} /> : note}>
      <Resource bare ownAsOf of={resource} what={what} skeleton={skeletonFor(size)}>
        {children}
      </Resource>
      {size === 'S' && <AsOf plain resource={resource} prefix={savedAs} />}
    </WidgetCard>
  );
}
