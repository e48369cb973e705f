import { Button, RowGroup, Sheet, Text } from '@/components/ui';
import { useDashboards } from '@/hooks/dashboard/useDashboards';
import { openPaywall } from '@/utils/navigation';

import { movesFrom } from '../moves';
import { NameForm } from './NameForm';
import { DashboardRow, ReorderRow } from './rows';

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
