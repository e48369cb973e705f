import { useEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import { useAnimatedRef } from 'react-native-reanimated';

import { MarketNotices, Screen } from '@/components/shell';
import { Button } from '@/components/ui';
import { cellsOf } from '@/domain/dashboards/locks';
import { useDashboards } from '@/hooks/dashboard/useDashboards';
import { useWidgetActions } from '@/hooks/dashboard/useWidgetActions';
import { useBackButton } from '@/hooks/useBackButton';
import { useRefreshShown } from '@/hooks/useRefreshShown';
import { useTier } from '@/hooks/useTier';
import { haptics } from '@/utils/haptics';

import { EditGrid } from './editing/EditGrid';
import { WidgetOptions } from './editing/WidgetOptions';
import { WidgetPicker } from './editing/WidgetPicker';
import { EmptyDashboard } from './EmptyDashboard';
import { Grid, useGrid } from './Grid';
import { DashboardHeader, EditHeader } from './headers';
import { Switcher } from './Switcher';
import { typeOf } from './widgets';

/** Edit mode, which also ends on Android's back button and when it is no longer `possible`. */
function useEditMode(possible) {
  const [editing, setEditing] = useState(false);
  const finish = () => setEditing(false);
  if (editing && !possible) finish();
  useBackButton(editing && finish);

  function edit() {
    haptics.tap();
    setEditing(true);
  }

  return { editing, edit, finish };
}

/**
 * After `onAdded()`, scrolls to the new widget at the page's end. The page may grow only once that
 * has been measured, so `scrollProps` follow it there, unless the user has moved on.
 */
function useScrollToAdded(scroller, widgets, editing) {
  const phase = useRef('idle');
  const stop = () => (phase.current = 'idle');

  useEffect(() => {
    phase.current = phase.current === 'added' ? 'following' : 'idle';
    if (phase.current === 'following') scroller.current.scrollToEnd();
  }, [scroller, widgets, editing]);

  return {
    onAdded: () => (phase.current = 'added'),
    scrollProps: {
      onScrollBeginDrag: stop,
      onContentSizeChange() {
        if (phase.current !== 'following') return;
        stop();
        scroller.current.scrollToEnd();
      },
    },
  };
}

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
