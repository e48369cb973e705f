import { deviceKeySchema } from '@satlight/core/schemas/account';
import { alertSchema, alertsSchema } from '@satlight/core/schemas/alerts';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { resourceQuery, useResource } from '@/hooks/useResource';
import { useTier } from '@/hooks/useTier';
import { useToast } from '@/hooks/useToast';
import { deviceRequest, isKnownToServer } from '@/services/identity';
import { queryClient } from '@/services/queryClient';
import { accountChanged, selectAccount } from '@/store/slices/account';
import { openPaywall } from '@/utils/navigation';
import { accountTask } from '@/workflows/tasks';

const POLL_MS = 15_000;

// Looking at an empty list makes no account.
const NO_ALERTS = { items: [], inbox: [], sendsPush: false };

const ALERTS = {
  schema: alertsSchema,
  freshMs: 0,
  read: async (...call) => ((await isKnownToServer()) ? deviceRequest(...call) : NO_ALERTS),
};

/** A reply that is already on its way may be from before the change. */
export async function refreshAlerts() {
  const query = resourceQuery('alerts', ALERTS);
  await queryClient.cancelQueries({ queryKey: query.queryKey });
  await queryClient.prefetchQuery(query);
}

const isPaused = ({ status }) => status === 'paused';
const isStanding = ({ status }) => status !== 'done';

/** The entries that came after the one with this id. */
function newerThan(id, inbox = []) {
  const place = inbox.findIndex((entry) => entry.id === id);
  return place < 0 ? inbox : inbox.slice(0, place);
}

const send = (path, options) => deviceRequest(path, { ...options, schema: deviceKeySchema });

const setAlert = (body) =>
  accountTask(async ({ dispatch }) => {
    try {
      await send('alerts', { method: 'POST', body });
    } finally {
      // Also after a failure, since it may be only the reply that was lost.
      dispatch(accountChanged({ expectsAlerts: true }));
    }
    await refreshAlerts();
  });

/** The device's alerts as a resource, with those still `standing`. */
export function useAlerts() {
  const resource = useResource('alerts', ALERTS);
  const standing = resource.data?.items.filter(isStanding) ?? [];
  const textOf = (alert) => JSON.stringify(alertSchema.parse(alert));

  return {
    ...resource,
    standing,
    isSet: (alert) => standing.some((other) => textOf(other) === textOf(alert)),
  };
}

export function useUnreadCount() {
  const { data } = useQuery(resourceQuery('alerts', { ...ALERTS, enabled: false }));
  return newerThan(useSelector(selectAccount).alertsReadTo, data?.inbox).length;
}

/** Marks the inbox as read up to the entry `id` when the screen that shows it closes. */
export function useMarkRead(id) {
  const dispatch = useDispatch();
  const markRead = useEffectEvent(() => id && dispatch(accountChanged({ alertsReadTo: id })));
  useEffect(() => () => markRead(), []);
}

/** `save(alert)` sets an alert that has an id. Past the free limit it does so after a purchase. */
export function useSaveAlert(onSaved) {
  const dispatch = useDispatch();
  const { tier } = useTier();
  const { mutate, isPending, error } = useMutation({
    mutationFn: (alert) => dispatch(setAlert(alert)),
  });

  // Given to `mutate`, these are skipped if the user has already left the screen.
  const save = (alert) =>
    mutate(alert, {
      onSuccess: onSaved,
      onError({ code }) {
        if (code === 'alert_limit' && tier === 'free') {
          openPaywall('alerts', () => mutate(alert, { onSuccess: onSaved }));
        }
      },
    });
  return { save, saving: isPending, error: error?.message };
}

export function useRemoveAlert() {
  // Over the plan's limit, the server would refuse the alert that Undo sends back.
  const isOverLimit = () =>
    queryClient.getQueryData(resourceQuery('alerts', ALERTS).queryKey)?.items.some(isPaused);
  const dispatch = useDispatch();
  const showToast = useToast();
  const onError = ({ message }) => showToast({ message });

  const { mutate, isPending } = useMutation({
    mutationFn: ({ id }) => send(`alerts/${id}`, { method: 'DELETE' }).finally(refreshAlerts),
    onMutate: () => ({ canUndo: !isOverLimit() }),
    onSuccess(_reply, alert, { canUndo }) {
      const action = { title: 'Undo', onPress: () => dispatch(setAlert(alert)).catch(onError) };
      showToast({ message: 'Alert removed', action: canUndo && action });
    },
    onError,
  });
  return { remove: mutate, removing: isPending };
}

/**
 * Asks for the inbox while the device has an alert standing, and calls `onArrival(entries)` once
 * for those that are new.
 */
export function useAlertArrivals(onArrival) {
  const dispatch = useDispatch();
  const { expectsAlerts, alertsShownTo } = useSelector(selectAccount);
  const { data, dataUpdatedAt, isFetchedAfterMount } = useQuery(
    resourceQuery('alerts', { ...ALERTS, pollMs: POLL_MS, enabled: expectsAlerts }),
  );

  const takeIn = useEffectEvent(() => {
    // A saved reply may be older than what has been shown.
    if (!isFetchedAfterMount || !data) return;
    const arrivals = newerThan(alertsShownTo, data.inbox);
    const expected = data.items.some(isStanding);
    if (expected !== expectsAlerts) dispatch(accountChanged({ expectsAlerts: expected }));
    if (arrivals.length === 0) return;
    dispatch(accountChanged({ alertsShownTo: arrivals[0].id }));
    onArrival(arrivals);
  });
  useEffect(() => takeIn(), [dataUpdatedAt]);
}
