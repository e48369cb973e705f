import { TIERS } from '@satlight/core/tiers';
import { group, sort } from 'd3-array';
import { z } from 'zod';

export const SIZES = ['S', 'M', 'Full'];
export const MAX_WIDGETS = TIERS.premium.widgetsPerDashboard;
const MAX_NAME_LENGTH = 30;

export const nameSchema = z
  .string()
  .trim()
  .min(1, 'Give the dashboard a name.')
  .refine((name) => [...name].length <= MAX_NAME_LENGTH, {
    message: `Use ${MAX_NAME_LENGTH} characters or fewer.`,
  });

const plainName = (name) => name.normalize('NFKC').trim().replace(/\s+/g, ' ').toLowerCase();

/** Capitals and spacing do not tell two names apart. Saved records are not held to this. */
const isNameTaken = (name, dashboards) =>
  dashboards.some((dashboard) => plainName(dashboard.name) === plainName(name));

/** A name for a dashboard beside the `others`. It may always keep its `own`. */
export const newNameSchema = (others, own) =>
  nameSchema.refine((name) => name === own || !isNameTaken(name, others), {
    message: 'You already have a dashboard with this name.',
  });

/** The name, with a number after it if it is taken. */
export function freeName(name, dashboards) {
  let candidate = name;
  for (let number = 2; isNameTaken(candidate, dashboards); number++) {
    const ending = ` ${number}`;
    candidate = [...name].slice(0, MAX_NAME_LENGTH - ending.length).join('') + ending;
  }
  return candidate;
}

const id = z.string().min(1).max(64);

const dashboardSchema = z.object({
  id,
  name: nameSchema,
  order: z.int(),
  createdAt: z.iso.datetime(),
});

// The type and its config are checked when drawn, so one from a newer release spoils nothing.
const widgetSchema = z.object({
  id,
  dashboardId: id,
  type: id,
  size: z.enum(SIZES),
  position: z.int(),
  config: z.record(z.string(), z.json()),
});

const allDiffer = (records, field) =>
  new Set(records.map((record) => record[field])).size === records.length;

const byDashboard = (widgets) => group(widgets, ({ dashboardId }) => dashboardId);

function isConsistent({ items, widgets, chosenId }) {
  const dashboardIds = new Set(items.map((dashboard) => dashboard.id));
  return (
    dashboardIds.has(chosenId) &&
    allDiffer(items, 'id') &&
    allDiffer(items, 'order') &&
    allDiffer(widgets, 'id') &&
    [...byDashboard(widgets)].every(
      ([dashboardId, own]) =>
        dashboardIds.has(dashboardId) && own.length <= MAX_WIDGETS && allDiffer(own, 'position'),
    )
  );
}

function fromRecords({ items, widgets, chosenId }) {
  const widgetsOf = byDashboard(sort(widgets, ({ position }) => position));
  return {
    chosenId,
    items: sort(items, ({ order }) => order).map(({ order, ...dashboard }) => ({
      ...dashboard,
      widgets: (widgetsOf.get(dashboard.id) ?? []).map(
        ({ dashboardId, position, ...widget }) => widget,
      ),
    })),
  };
}

/** Reads the saved records into the state: dashboards in order, each with its widgets in order. */
export const recordsSchema = z
  .object({ items: z.array(dashboardSchema), widgets: z.array(widgetSchema), chosenId: id })
  .refine(isConsistent)
  .transform(fromRecords);

export const toRecords = ({ items, chosenId }) => ({
  chosenId,
  items: items.map(({ widgets, ...dashboard }, order) => ({ ...dashboard, order })),
  widgets: items.flatMap(({ id: dashboardId, widgets }) =>
    widgets.map((widget, position) => ({ ...widget, dashboardId, position })),
  ),
});
