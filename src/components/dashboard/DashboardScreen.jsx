import { useState } from 'react';
import { View } from 'react-native';
import { useAnimatedRef } from 'react-native-reanimated';

import { MarketNotices, Screen } from '@/components/shell';
import { Button } from '@/components/ui';
import { cellsOf } from '@/domain/dashboards/cells';
import { useDashboards } from '@/hooks/dashboard/useDashboards';
import { useEditMode } from '@/hooks/dashboard/useEditMode';
import { useWidgetActions } from '@/hooks/dashboard/useWidgetActions';
import { useRefreshShown } from '@/hooks/useRefreshShown';
import { useTier } from '@/hooks/useTier';

import { EditGrid } from './editing/EditGrid';
import { WidgetOptions } from './editing/WidgetOptions';
import { WidgetPicker } from './editing/WidgetPicker';
import { EmptyDashboard } from './EmptyDashboard';
import { Grid } from './Grid';
import { DashboardHeader, EditHeader } from './headers';
import { Switcher } from './switcher/Switcher';
import { useGrid } from './useGrid';
import { useScrollToAdded } from './useScrollToAdded';
import { typeOf } from './widgets';

function Dashboard({ dashboard, onSwitch }) {
  const { limits } = useTier();
  const actions = useWidgetActions(dashboard);
  const { cells, measureGrid, measurePage } = useGrid(cellsOf(dashboard.widgets, typeOf, limits));
  const isEmpty = cells.length === 0;
  const { editing, edit, finish } = useEditMode(!isEmpty);
  const [picking, setPicking] = useState(false);
  const [optionsId, setOptionsId] = useState(null);
  const optionsCell = cells.find(({ widget }) => widget.id === optionsId);
  const scroller = useAnimatedRef();
  const { onAdded, scrollProps } = useScrollToAdded(scroller, dashboard.widgets, editing);

  const pick = () => setPicking(true);

  function add(type) {
    setPicking(false);
    actions.add(type, onAdded);
  }

  return (
    <Screen
      wide
      ref={scroller}
      header={
        editing ? (
          <EditHeader dashboard={dashboard} onAdd={pick} onDone={finish} />
        ) : (
          <DashboardHeader dashboard={dashboard} onSwitch={onSwitch} onEdit={edit} />
        )
      }
      notices={!isEmpty && <MarketNotices />}
      onRefresh={useRefreshShown()}
      onLayout={measurePage}
      {...scrollProps}
    >
      <View className="grow gap-3" onLayout={measureGrid}>
        {isEmpty ? (
          <EmptyDashboard onAdd={pick} onLayoutChosen={actions.fill} />
        ) : editing ? (
          <EditGrid cells={cells} actions={actions} scroller={scroller} onOptions={setOptionsId} />
        ) : (
          <>
            <Grid
              cells={cells}
              onConfigure={actions.configure}
              onEdit={edit}
              onOptions={setOptionsId}
            />
            <Button
              title="Add a widget"
              icon="add"
              variant="link"
              className="self-center"
              onPress={pick}
            />
          </>
        )}
      </View>
      {picking && <WidgetPicker onPick={add} onClose={() => setPicking(false)} />}
      {optionsCell && (
        <WidgetOptions
          cell={optionsCell}
          count={cells.length}
          actions={actions}
          onClose={() => setOptionsId(null)}
        />
      )}
    </Screen>
  );
}

export function DashboardScreen() {
  const { shown } = useDashboards();
  const [step, setStep] = useState(null);

  return (
    <>
      <Dashboard key={shown.id} dashboard={shown} onSwitch={() => setStep({ name: 'choosing' })} />
      {step && <Switcher step={step} goTo={setStep} />}
    </>
  );
}
