import { useDispatch, useSelector } from 'react-redux';

import { dashboardLock, shownDashboard } from '@/domain/dashboards/locks';
import { useTier } from '@/hooks/useTier';
import { useToast } from '@/hooks/useToast';
import { dashboardActions as actions, selectDashboards } from '@/store/slices/dashboards';
import { newId } from '@/utils/newId';

/** Every dashboard, the one that is `shown`, and what can be done with them. */
export function useDashboards() {
  const dispatch = useDispatch();
  const state = useSelector(selectDashboards);
  const { limits } = useTier();
  const showToast = useToast();

  function create(name) {
    const dashboard = { id: newId(), name, createdAt: new Date().toISOString(), widgets: [] };
    dispatch(actions.dashboardAdded({ dashboard }));
  }

  function remove(id) {
    const place = state.items.findIndex((candidate) => candidate.id === id);
    const dashboard = state.items[place];
    const undo = () => dispatch(actions.dashboardAdded({ dashboard, place }));
    dispatch(actions.dashboardDeleted({ id }));
    showToast({ message: `${dashboard.name} deleted`, action: { title: 'Undo', onPress: undo } });
  }

  return {
    all: state.items,
    shown: shownDashboard(state, limits),
    lockAt: (place) => dashboardLock(place, limits),
    create,
    remove,
    choose: (id) => dispatch(actions.dashboardChosen({ id })),
    rename: (id, name) => dispatch(actions.dashboardRenamed({ id, name })),
    move: (id, place) => dispatch(actions.dashboardMoved({ id, place })),
  };
}
