/**
 * The Billing interface. A build swaps this file for the module in SATLIGHT_BILLING_ADAPTER; with
 * none, purchases are unavailable.
 *
 * - `getPlans()` resolves to `[{ id, title, price, currency, months }]`, the suggested plan first.
 * - `purchase(planId)` resolves to `{ premium, expiresAt, receipt }`, with `premium: false` while
 *   a payment awaits approval. If the user backs out, it rejects with the `code` 'cancelled'.
 *   `expiresAt` is an ISO time in UTC or null, and `receipt` is a string.
 * - `restore()` resolves to the same for an earlier purchase, and must not prompt.
 * - `getEntitlement()` resolves to `{ premium, expiresAt }`, as the store sees it now.
 * - `manageUrl` (optional) is the store's page for changing or cancelling the subscription.
 * - `notice` (optional) is a line for the Paywall, which labels a sandbox.
 */
export const billingAdapter = null;
