import { createOutbox } from './outbox.js';
import { createPushService } from './pushService.js';
import { createStore } from './store.js';

/** The stand-ins for outside services that the local server hosts. */
export const FAKES = [createStore, createOutbox, createPushService];
