import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { request } from '@/services/http';
import { savedReplies } from '@/services/savedReplies';

import { useClock } from './useClock';
import { useOnline } from './useOnline';

const RECOVERY_POLL_MS = 20_000;
const DEFAULT_FRESH_MS = 5 * 60_000;

const mayRecover = (error) => error && !(error.status < 500);

function statusOf({ data, error }, outdated) {
  if (data === undefined) return error ? 'failed' : 'loading';
  return error || outdated ? 'saved' : 'fresh';
}

/**
 * One server resource, backed by its last saved reply. It fetches only while its screen shows.
 * `status` is 'loading', 'failed', 'fresh' or 'saved'; a saved one is shown with `asOf`.
 *
 * - `freshMs`: how long a reply is used without asking again. `pollMs`: how often to ask.
 * - `oldAfterMs`: the age of the reply's own `at` past which it counts as saved.
 * - `tier`: for a reply that premium changes. Only a subscriber's request carries an identity.
 * - `keepPrevious`: show the last path's data, with `isPrevious`, until this one's arrives.
 */
export function useResource(
  path,
  {
    schema,
    pollMs,
    freshMs = pollMs ?? DEFAULT_FRESH_MS,
    oldAfterMs = Infinity,
    tier,
    keepPrevious,
    enabled,
  },
) {
  const key = tier ? `${path}#${tier}` : path;
  const query = useQuery({
    queryKey: [key],
    async queryFn({ signal }) {
      const payload = await request(path, { schema, signal, personal: tier === 'premium' });
      savedReplies.write(key, payload);
      return payload;
    },
    initialData: () => savedReplies.read(key, schema),
    initialDataUpdatedAt: () => savedReplies.fetchedAt(key),
    placeholderData: keepPrevious ? keepPreviousData : undefined,
    // A reply from an earlier run is shown at once, and always checked.
    staleTime: ({ state }) => (state.dataUpdateCount > 0 ? freshMs : 0),
    refetchInterval: ({ state }) => pollMs ?? (mayRecover(state.error) ? RECOVERY_POLL_MS : false),
    subscribed: useIsFocused(),
    enabled,
  });

  const { data, error } = query;
  const asOf = data?.at ? Date.parse(data.at) : query.dataUpdatedAt;
  const old = useClock((now) => data !== undefined && now - asOf > oldAfterMs);
  const online = useOnline();

  return {
    data,
    error,
    asOf,
    old,
    status: statusOf(query, old || !online),
    isPrevious: query.isPlaceholderData,
    refresh: () => query.refetch(),
  };
}
