import fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { CHANGES, firstState } from '../../../src/domain/dashboards/changes.js';
import {
  nameSchema,
  newNameSchema,
  recordsSchema,
  toRecords,
} from '../../../src/domain/dashboards/records.js';
import { savedDashboards, TWENTY_WIDGETS } from '../../support/dashboardPage.js';

const CREATED_AT = '2025-01-01T00:00:00.000Z';
const someRecords = () => savedDashboards({ One: ['price M', 'news S', 'etf S'], Two: ['etf M'] });
const someState = () => recordsSchema.parse(someRecords());
const typesIn = (state) => state.items.map(({ widgets }) => widgets.map(({ type }) => type));

test('records are read by their order and position, however they are listed', () => {
  const records = someRecords();
  records.items.reverse();
  records.widgets.reverse();
  assert.deepEqual(typesIn(recordsSchema.parse(records)), [['price', 'news', 'etf'], ['etf']]);
});

const FAULTS = {
  'no dashboard': (records) => Object.assign(records, { items: [], widgets: [] }),
  'a chosen dashboard that is missing': (records) => (records.chosenId = 'Three'),
  'a dashboard listed twice': ({ items }) => items.push({ ...items[0], order: 2 }),
  'two dashboards in one place': ({ items }) => (items[1].order = 0),
  'a blank name': ({ items }) => (items[0].name = ' '),
  'a widget of no dashboard': ({ widgets }) => (widgets[0].dashboardId = 'Three'),
  'two widgets with one id': ({ widgets }) => (widgets[3].id = widgets[0].id),
  'two widgets in one place': ({ widgets }) => (widgets[1].position = 0),
  'an unknown size': ({ widgets }) => (widgets[0].size = 'XL'),
  'a config that is not an object': ({ widgets }) => (widgets[0].config = 'gold'),
  '21 widgets': (records) =>
    Object.assign(records, savedDashboards({ One: [...TWENTY_WIDGETS, 'price S'] })),
};

for (const [fault, spoil] of Object.entries(FAULTS)) {
  test(`records with ${fault} are refused`, () => {
    const records = someRecords();
    spoil(records);
    assert.equal(recordsSchema.safeParse(records).success, false);
  });
}

test('a name is trimmed and has 1 to 30 characters', () => {
  const read = (name) => nameSchema.safeParse(name).data;
  assert.equal(read('  A '), 'A');
  assert.equal(read('🚀'.repeat(30)), '🚀'.repeat(30));
  assert.deepEqual(['', '  ', 'x'.repeat(31)].map(read), [undefined, undefined, undefined]);
});

test('a widget moves within its own dashboard, and stops at either end', () => {
  const move = (id, place) =>
    typesIn(CHANGES.widgetMoved(someState(), { dashboardId: 'One', id, place }));
  assert.deepEqual(move('One-0', 1), [['news', 'price', 'etf'], ['etf']]);
  assert.deepEqual(move('One-0', 9), [['news', 'etf', 'price'], ['etf']]);
  assert.deepEqual(move('One-2', -1), [['etf', 'price', 'news'], ['etf']]);
});

test('putting back a removed widget or a deleted dashboard restores the state', () => {
  const state = someState();
  const [dashboard] = state.items;
  const removed = CHANGES.widgetRemoved(state, { dashboardId: 'One', id: 'One-1' });
  const back = { dashboardId: 'One', widget: dashboard.widgets[1], place: 1 };
  assert.deepEqual(typesIn(removed), [['price', 'etf'], ['etf']]);
  assert.deepEqual(CHANGES.widgetAdded(removed, back), state);

  const deleted = CHANGES.dashboardDeleted(state, { id: 'One' });
  assert.equal(deleted.chosenId, 'Two');
  assert.equal(CHANGES.dashboardDeleted(deleted, { id: 'Two' }), deleted, 'the last one stays');
  assert.deepEqual(CHANGES.dashboardAdded(deleted, { dashboard, place: 0 }), state);
});

test('a name that another dashboard has is refused, however it is spaced or capitalised', () => {
  const others = [{ name: 'My stack' }];
  const allowed = (name) => newNameSchema(others).safeParse(name).success;
  assert.deepEqual(['My stack', ' my  STACK ', 'My stack 2'].map(allowed), [false, false, true]);
});

test('dashboards saved with one name still open, and may keep it', () => {
  const records = someRecords();
  records.items[1].name = 'One';
  const [first, second] = recordsSchema.parse(records).items;
  assert.equal(newNameSchema([first], second.name).parse('One'), 'One');
});

test('Undo numbers a dashboard whose name has since been taken', () => {
  const undone = (name) => {
    const state = recordsSchema.parse(savedDashboards({ [name]: [] }));
    return CHANGES.dashboardAdded(state, { dashboard: { id: 'back', name } }).items[1].name;
  };
  assert.equal(undone('One'), 'One 2');
  assert.equal(undone('x'.repeat(30)), `${'x'.repeat(28)} 2`);
});

test('a full dashboard takes no more, even by Undo', () => {
  const full = recordsSchema.parse(savedDashboards({ One: TWENTY_WIDGETS }));
  const widget = { id: 'extra', type: 'price', size: 'S', config: {} };
  assert.deepEqual(CHANGES.widgetAdded(full, { dashboardId: 'One', widget, place: 0 }), full);
});

test('any run of changes leaves a state that is saved and read back whole', () => {
  const start = firstState(CREATED_AT);
  const anyId = fc.constantFrom(start.chosenId, 'a', 'b');
  const anyStep = fc.record({
    change: fc.constantFrom(...Object.keys(CHANGES)),
    dashboardId: anyId,
    number: fc.nat(3),
    place: fc.integer({ min: -1, max: 4 }),
  });

  function apply(state, { change, dashboardId, number, place }) {
    const id = change.startsWith('widget') ? `${dashboardId}-${number}` : dashboardId;
    return CHANGES[change](state, {
      id,
      dashboardId,
      place,
      name: 'Renamed',
      changes: { size: 'Full' },
      dashboard: { id, name: 'New', createdAt: CREATED_AT, widgets: [] },
      widget: { id, type: 'news', size: 'M', config: { tags: ['ETF'] } },
    });
  }

  fc.assert(
    fc.property(fc.array(anyStep, { minLength: 40, maxLength: 80 }), (steps) => {
      const state = steps.reduce(apply, start);
      assert.deepEqual(recordsSchema.parse(toRecords(state)), state);
    }),
  );
});
