import { format } from '@/utils/format';
import { toneOf } from '@/utils/tone';

export const flowText = (btc) => `${format.number(btc, { signed: true })} BTC`;

export const flowTone = (btc) => toneOf(Math.round(btc));
