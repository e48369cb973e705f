import { adapters } from './adapters.js';

/** The server's time in milliseconds. Everything that depends on the time reads it here. */
export const now = () => (adapters.clock ?? Date).now();
