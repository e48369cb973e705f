/**
 * The Push interface. A build swaps this file for the module in SATLIGHT_PUSH_ADAPTER; with none,
 * Settings has no switch for notifications.
 *
 * - `requestPermission()` resolves to whether the user allows notifications.
 * - `getToken()` resolves to this device's token.
 * - `onMessage(listener)` passes on each `{ title, body?, screen?, id? }`, and returns a function
 *   that stops it. `screen` is a path in the app, such as '/news'. An alert has the server's `id`.
 */
export const pushAdapter = null;
