import { Header } from '@/components/shell';
import { Button, IconButton } from '@/components/ui';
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

  return (
    <Header
      market
      leading="none"
      title={`Edit ${name}`}
      subtitle={`Hold a widget to move it · ${room}`}
    >
      <IconButton icon="add" label="Add a widget" onPress={onAdd} />
      <Button title="Done" size="small" onPress={onDone} />
    </Header>
  );
}
