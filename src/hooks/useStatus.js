import { statusSchema } from '@satlight/core/schemas/market';

import { backend } from '@/services/backend';

import { useResource } from './useResource';

/** Known from the build's settings, so that demo figures are labelled before any reply. */
export const IS_DEMO = backend.dataSpace === 'demo';

export const HAS_SERVER = Boolean(backend.apiUrl);

export const useStatus = () => useResource('status', { schema: statusSchema });
