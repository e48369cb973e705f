import { freeName, MAX_WIDGETS } from './records.js';

// Each change leaves a state that can be saved. One that no longer applies, such as a late Undo,
// does nothing.

const has = (list, id) => list.some((item) => item.id === id);
const without = (list, id) => list.filter((item) => item.id !== id);
const updated = (list, id, update) => list.map((item) => (item.id === id ? update(item) : item));

const inserted = (list, item, place = list.length) =>
  has(list, item.id) ? list : [...list.slice(0, place), item, ...list.slice(place)];

function moved(list, id, place) {
  const item = list.find((candidate) => candidate.id === id);
  return item ? inserted(without(list, id), item, Math.max(0, place)) : list;
}

export const firstState = (createdAt) => {
  const id = '00000000-0000-4000-8000-000000000001';
  return { chosenId: id, items: [{ id, name: 'Overview', createdAt, widgets: [] }] };
};

const onWidgets = (change) => (state, details) => ({
  ...state,
  items: updated(state.items, details.dashboardId, (dashboard) => ({
    ...dashboard,
    widgets: change(dashboard.widgets, details),
  })),
});

export const CHANGES = {
  dashboardAdded: (state, { dashboard, place }) => ({
    chosenId: dashboard.id,
    // Its name may have gone to another dashboard between a deletion and its Undo.
    items: inserted(
      state.items,
      { ...dashboard, name: freeName(dashboard.name, state.items) },
      place,
    ),
  }),
  dashboardChosen: (state, { id }) => (has(state.items, id) ? { ...state, chosenId: id } : state),
  dashboardRenamed: (state, { id, name }) => ({
    ...state,
    items: updated(state.items, id, (dashboard) => ({ ...dashboard, name })),
  }),
  dashboardMoved: (state, { id, place }) => ({ ...state, items: moved(state.items, id, place) }),
  dashboardDeleted(state, { id }) {
    const items = without(state.items, id);
    if (items.length === 0) return state;
    return { chosenId: state.chosenId === id ? items[0].id : state.chosenId, items };
  },

  widgetAdded: onWidgets((widgets, { widget, place }) =>
    widgets.length < MAX_WIDGETS ? inserted(widgets, widget, place) : widgets,
  ),
  widgetChanged: onWidgets((widgets, { id, changes }) =>
    updated(widgets, id, (widget) => ({ ...widget, ...changes })),
  ),
  widgetMoved: onWidgets((widgets, { id, place }) => moved(widgets, id, place)),
  widgetRemoved: onWidgets((widgets, { id }) => without(widgets, id)),
};
