import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { View } from 'react-native';
import { z } from 'zod';

import {
  Button,
  Field,
  IconButton,
  PremiumBadge,
  RadioMark,
  Row,
  RowGroup,
  Sheet,
  SheetGuard,
  Text,
} from '@/components/ui';
import { newNameSchema } from '@/domain/dashboards/records';
import { useDashboards } from '@/hooks/dashboard/useDashboards';
import { countOf } from '@/utils/format';
import { openPaywall } from '@/utils/navigation';

import { movesFrom } from './moves';

function NameForm({ name = '', others, submitTitle, onSubmit }) {
  const resolver = zodResolver(z.object({ name: newNameSchema(others, name) }));
  const { control, handleSubmit } = useForm({ resolver, defaultValues: { name } });
  const { field, fieldState } = useController({ control, name: 'name' });
  const submit = handleSubmit((values) => onSubmit(values.name));

  return (
    <>
      <Field
        autoFocus
        label="Name"
        returnKeyType="done"
        value={field.value}
        error={fieldState.error?.message}
        onChangeText={field.onChange}
        onSubmitEditing={submit}
      />
      <Button title={submitTitle} onPress={submit} />
      <SheetGuard unsaved={fieldState.isDirty} />
    </>
  );
}

const wordsFor = ({ name, widgets }) => ({
  title: name,
  detail: countOf(widgets.length, 'widget'),
});

function DashboardRow({ dashboard, shown, lock, onChoose, onUnlock, onRename }) {
  return (
    <View className="-mr-2 flex-row items-center">
      <Row
        {...wordsFor(dashboard)}
        role="radio"
        aria-checked={shown}
        leading={<RadioMark selected={shown} />}
        trailing={Boolean(lock) && <PremiumBadge />}
        className="flex-1"
        onPress={() => (lock ? onUnlock(lock) : onChoose(dashboard.id))}
      />
      <IconButton
        icon="create"
        label={`Edit ${dashboard.name}`}
        variant="plain"
        onPress={onRename}
      />
    </View>
  );
}

function ReorderRow({ dashboard, moves }) {
  return (
    <Row
      {...wordsFor(dashboard)}
      trailing={moves.map(({ title, ...move }) => (
        <IconButton key={title} {...move} label={`${title}: ${dashboard.name}`} />
      ))}
    />
  );
}

function Choosing({ dashboards: { all, shown, lockAt, choose }, goTo, closeAnd }) {
  const newLock = lockAt(all.length);
  const unlock = closeAnd(openPaywall);
  const create = () => goTo({ name: 'creating' });

  return (
    <>
      <RowGroup>
        {all.map((dashboard, place) => (
          <DashboardRow
            key={dashboard.id}
            dashboard={dashboard}
            shown={dashboard === shown}
            lock={lockAt(place)}
            onChoose={closeAnd(choose)}
            onUnlock={(lock) => unlock(lock, () => choose(dashboard.id))}
            onRename={() => goTo({ name: 'renaming', dashboard })}
          />
        ))}
      </RowGroup>
      {lockAt(all.length - 1) && (
        <Text variant="detail">
          The free plan opens your first dashboard. The others are kept, and you can move any of
          them to the top.
        </Text>
      )}
      <Button
        title="New dashboard"
        icon={newLock ? 'lock-closed' : 'add'}
        onPress={() => (newLock ? unlock(newLock, create) : create())}
      />
      {all.length > 1 && (
        <Button title="Reorder" variant="quiet" onPress={() => goTo({ name: 'reordering' })} />
      )}
    </>
  );
}

function Reordering({ dashboards: { all, move }, goTo }) {
  return (
    <>
      <RowGroup>
        {all.map((dashboard, place) => (
          <ReorderRow
            key={dashboard.id}
            dashboard={dashboard}
            moves={movesFrom(place, all.length, (target) => move(dashboard.id, target))}
          />
        ))}
      </RowGroup>
      <Button title="Done" onPress={() => goTo({ name: 'choosing' })} />
    </>
  );
}

function Creating({ dashboards, closeAnd }) {
  return (
    <NameForm others={dashboards.all} submitTitle="Create" onSubmit={closeAnd(dashboards.create)} />
  );
}

function Renaming({
  dashboards: { all, rename, remove },
  dashboard: { id, name },
  goTo,
  closeAnd,
}) {
  function save(newName) {
    rename(id, newName);
    goTo({ name: 'choosing' });
  }

  return (
    <>
      <NameForm
        name={name}
        others={all.filter((other) => other.id !== id)}
        submitTitle="Save"
        onSubmit={save}
      />
      {all.length > 1 && (
        <Button title="Delete dashboard" variant="danger" onPress={closeAnd(() => remove(id))} />
      )}
    </>
  );
}

const STEPS = {
  choosing: { title: 'Dashboards', Step: Choosing },
  reordering: { title: 'Reorder dashboards', Step: Reordering },
  creating: { title: 'New dashboard', Step: Creating },
  renaming: { title: 'Edit dashboard', Step: Renaming },
};

/** One sheet in which dashboards are chosen, made, renamed, reordered and deleted. */
export function Switcher({ step: { name, dashboard }, goTo }) {
  const dashboards = useDashboards();
  const onClose = () => goTo(null);
  const { title, Step } = STEPS[name];

  const closeAnd =
    (action) =>
    (...values) => {
      onClose();
      action(...values);
    };

  return (
    <Sheet title={title} scrollKey={name} onClose={onClose}>
      <Step dashboards={dashboards} dashboard={dashboard} goTo={goTo} closeAnd={closeAnd} />
    </Sheet>
  );
}
