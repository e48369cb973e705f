import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { request, toServerTime } from '@/services/http';
import { subscriberRequest } from '@/services/identity';
import { savedReplies } from '@/services/savedReplies';

import { useServerClock } from './useClock';
import { useOnline } from './useOnline';

const RECOVERY_POLL_MS = 20_000;
const DEFAULT_FRESH_MS = 5 * 60_000;

// Asking again changes nothing only when our own server has said so. A proxy's refusal may pass.
const FINAL_ERRORS = ['not_found', 'bad_request'];

/** Whether the last try failed, or brought a value that the server had not yet renewed. */
const mayRecover = ({ error, data, dataUpdatedAt }, oldAfterMs) =>
  error
    ? !FINAL_ERRORS.includes(error.code)
    : data?.refreshFailed || toServerTime(dataUpdatedAt) - Date.parse(data?.at) > oldAfterMs;

function statusOf({ data, error }, outdated) {
  if (data === undefined) return error ? 'failed' : 'loading';
  return error || outdated || data.refreshFailed ? 'saved' : 'fresh';
}

/**
 * The query for a server path, backed by its last saved reply.
 *
 * - `freshMs`: how long a reply is used without asking again. `pollMs`: how often to ask.
 * - `oldAfterMs`: the age of the reply's own `at` past which it counts as saved.
 * - `tier`: for a reply that premium changes. Only a subscriber's request carries an identity.
 * - `read`: takes the place of `request`. `save: false` keeps the reply off the device.
 */
export function resourceQuery(
  path,
  {
    schema,
    pollMs,
    freshMs = pollMs ?? DEFAULT_FRESH_MS,
    oldAfterMs,
    tier,
    read = tier === 'premium' ? subscriberRequest : request,
    save = true,
    enabled,
  },
) {
  const key = tier ? `${path}#${tier}` : path;
  return {
    queryKey: [key],
    async queryFn({ signal }) {
      // Otherwise a quick failure could show in place of the saved reply.
      await savedReplies.loadRest();
      const payload = await read(path, { schema, signal });
      if (save) savedReplies.write(key, payload);
      return payload;
    },
    initialData: () => savedReplies.read(key, schema),
    initialDataUpdatedAt: () => savedReplies.fetchedAt(key),
    // A reply from an earlier run is shown at once, and always checked. So is one that seems to come
    // from the future, because the device's clock has been put back.
    staleTime: ({ state }) =>
      state.dataUpdateCount > 0 && state.dataUpdatedAt <= Date.now() ? freshMs : -Infinity,
    refetchInterval: ({ state }) =>
      mayRecover(state, oldAfterMs) ? Math.min(pollMs ?? Infinity, RECOVERY_POLL_MS) : pollMs,
    enabled,
  };
}

/**
 * One server resource, fetched only while its screen shows. `status` is 'loading', 'failed',
 * 'fresh' or 'saved'; a saved one is shown with `asOf`. With `keepPrevious` it gives the last
 * path's data, marked `isPrevious`, until this one's arrives.
 */
export function useResource(path, { keepPrevious, ...options }) {
  const query = useQuery({
    ...resourceQuery(path, options),
    placeholderData: keepPrevious ? keepPreviousData : undefined,
    subscribed: useIsFocused(),
  });

  const { data, error } = query;
  const asOf = data?.at ? Date.parse(data.at) : query.dataUpdatedAt;
  const old = useServerClock((now) => data !== undefined && now - asOf > options.oldAfterMs);
  const online = useOnline();

  return {
    data,
    error,
    asOf,
    old,
    refreshFailed: data?.refreshFailed,
    status: statusOf(query, old || !online),
    isPrevious: query.isPlaceholderData,
    refresh: () => query.refetch(),
  };
}
