import { useDispatch } from 'react-redux';

import { widgetLock } from '@/domain/dashboards/locks';
import { MAX_WIDGETS } from '@/domain/dashboards/records';
import { useTier } from '@/hooks/useTier';
import { useToast } from '@/hooks/useToast';
import { dashboardActions as actions } from '@/store/slices/dashboards';
import { haptics } from '@/utils/haptics';
import { openPaywall } from '@/utils/navigation';
import { newId } from '@/utils/newId';

const FULL = `A dashboard holds up to ${MAX_WIDGETS} widgets. Remove one, or start another dashboard.`;

/** What can be done to a dashboard's widgets. A `type` is an entry of the table of widget types. */
export function useWidgetActions({ id: dashboardId, widgets }) {
  const dispatch = useDispatch();
  const { limits } = useTier();
  const showToast = useToast();

  const insert = (widget, place) => dispatch(actions.widgetAdded({ dashboardId, widget, place }));
  const append = (fields) => insert({ id: newId(), config: {}, ...fields });
  const change = (id, changes) => dispatch(actions.widgetChanged({ dashboardId, id, changes }));

  return {
    fill: (layout) => layout.forEach(append),
    resize: (id, size) => change(id, { size }),
    configure: ({ id, config }, changes) => change(id, { config: { ...config, ...changes } }),
    move: (id, place) => dispatch(actions.widgetMoved({ dashboardId, id, place })),

    /** Adds the widget, after a purchase if it needs one, or shows the user why not. */
    add(type, onAdded) {
      const lock = widgetLock(type, widgets.length, limits);
      function finish() {
        append({ type: type.id, size: type.firstSize });
        haptics.tap();
        showToast({ message: `${type.title} added` });
        onAdded();
      }
      if (widgets.length >= MAX_WIDGETS) showToast({ message: FULL });
      else if (lock) openPaywall(lock, finish);
      else finish();
    },

    remove({ widget, type, place }) {
      dispatch(actions.widgetRemoved({ dashboardId, id: widget.id }));
      haptics.tap();
      showToast({
        message: `${type.title} removed`,
        action: { title: 'Undo', onPress: () => insert(widget, place) },
      });
    },
  };
}
