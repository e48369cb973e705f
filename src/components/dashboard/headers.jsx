import { Header } from '@/components/shell';
import { Button, IconButton } from '@/components/ui';
import { useCramped } from '@/hooks/useCramped';
import { useTier } from '@/hooks/useTier';

export function DashboardHeader({ dashboard: { name, widgets }, onSwitch, onEdit }) {
  const hasWidgets = widgets.length > 0;
  return (
    <Header title={name} market={hasWidgets} onTitlePress={onSwitch}>
      {hasWidgets && <IconButton icon="create" label="Edit dashboard" onPress={onEdit} />}
    </Header>
  );
}

export function EditHeader({ dashboard: { name, widgets }, onAdd, onDone }) {
  const limit = useTier().limits.widgetsPerDashboard;
  const room = widgets.length > limit ? `${limit} open` : `${widgets.length} of ${limit}`;
  const words = useCramped()
    ? { title: 'Edit', subtitle: `Hold to move · ${room}` }
    : { title: `Edit ${name}`, subtitle: `Hold a widget to move it · ${room}` };

  return (
    <Header market leading="none" {...words}>
      <IconButton icon="add" label="Add a widget" onPress={onAdd} />
      <Button title="Done" size="small" onPress={onDone} />
    </Header>
  );
}
