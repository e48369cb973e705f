import { holderSchema, holdersSchema } from '@satlight/core/schemas/holders';
import { HOUR_MS } from '@satlight/core/time';

import { serverUrl } from '@/services/http';
import { format } from '@/utils/format';

import { useQuote } from '../useMarket';
import { useMoney } from '../useMoney';
import { useResource } from '../useResource';
import { useTier } from '../useTier';

export const useHolders = () => useResource('holders', { schema: holdersSchema, freshMs: HOUR_MS });

/** A holder's whole record. `locked` needs no reply, so that the offer shows offline too. */
export function useHolderHistory(id) {
  const { tier, limits } = useTier();
  const resource = useResource(`holders/${id}`, {
    schema: holderSchema,
    tier,
    enabled: limits.holderHistory,
  });
  return { ...resource, locked: !limits.holderHistory || Boolean(resource.data?.locked) };
}

export const logoAddress = ({ logoUrl }) => logoUrl && serverUrl(logoUrl);

/** Returns `worthOf(btc)`: "$60.2B" in the display currency, or a dash until there is a price. */
export function useWorth() {
  const priceUsd = useQuote().data?.priceUsd;
  const { currency, rate } = useMoney();
  return (btc) => format.compact(btc * priceUsd * rate, { currency });
}
