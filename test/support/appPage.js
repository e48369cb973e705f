import { onShutdown } from '../../dev/setup/shutdown.js';
import { launchChromium } from './chromium.js';
import { storageState } from './savedState.js';
import { ensureWebBuild, metroUrl } from './webBuild.js';

export const WAIT_LIMIT_MS = 30_000;
const BUNDLING_LIMIT_MS = 240_000;
const LOCAL_HOSTS = ['', 'localhost', '127.0.0.1'];

const PHONE = { viewport: { width: 390, height: 844 }, locale: 'en-US', timezoneId: 'UTC' };

let browser;

function launchForThisFile() {
  onShutdown(() => (browser = undefined));
  return launchChromium();
}

/** A new device with nothing saved. Its console errors and outside requests go to `onProblem`. */
export async function newDevice({ onProblem = console.error, ...contextOptions } = {}) {
  browser ??= launchForThisFile();
  const context = await (await browser).newContext({ ...PHONE, ...contextOptions });
  context.setDefaultTimeout(WAIT_LIMIT_MS);
  context.setDefaultNavigationTimeout(BUNDLING_LIMIT_MS);

  context.on('weberror', (event) => onProblem(event.error().stack || event.error().message));
  context.on('console', (message) => {
    if (message.type() === 'error') onProblem(`${message.text()} (${message.location().url})`);
  });
  context.on('request', (request) => {
    const { hostname } = new URL(request.url());
    if (!LOCAL_HOSTS.includes(hostname)) onProblem(`A request left loopback: ${request.url()}`);
  });
  return context;
}

/**
 * Opens the app on a new device, against `backend`. Tests call `openApp`, which also fails them on
 * a problem. docs/development.md lists the options; those not named here go to Playwright.
 */
export async function openPage(backend, options = {}) {
  const { path = '/', state, premium, user, beforeLoad, ...deviceOptions } = options;
  const { appUrl, projectId, ports } = backend;
  await ensureWebBuild();

  const account = user ?? (premium && (await backend.newUser({ premium })));
  const entitlement = { premium: true, expiresAt: null, lastChecked: new Date().toISOString() };
  const context = await newDevice({
    baseURL: appUrl,
    storageState: storageState(appUrl, { ...(premium && { entitlement }), ...state }, account),
    ...deviceOptions,
  });

  await context.addInitScript((local) => (globalThis.SATLIGHT_LOCAL_BACKEND = local), {
    projectId,
    ports,
    dataSpace: 'demo',
  });
  // Metro's sockets would reload the page in mid-test whenever a file is saved.
  if (metroUrl) await context.routeWebSocket(/\/(hot|message)\b/, () => {});

  const page = await context.newPage();
  await beforeLoad?.(page);
  await page.goto(path);
  return page;
}
