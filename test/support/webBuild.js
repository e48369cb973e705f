import { readdirSync } from 'node:fs';
import path from 'node:path';
import sirv from 'sirv';

import { exportApp } from '../../dev/expo/exportApp.js';
import { workPath } from '../../dev/setup/paths.js';
import { serve } from '../../dev/setup/ports.js';

const BUILD_DIR = workPath('builds', 'test');

/** A Metro that is already running, for quick rounds on one test. No build is made then. */
export const metroUrl =
  process.env.SATLIGHT_APP_URL && new URL(process.env.SATLIGHT_APP_URL).origin;

/** esbuild takes two seconds over this, where Metro's minifier adds a half to the whole export. */
async function minifyScripts() {
  const { build } = await import('esbuild');
  const entryPoints = readdirSync(BUILD_DIR, { recursive: true })
    .filter((file) => file.endsWith('.js'))
    .map((file) => path.join(BUILD_DIR, file));
  const inPlace = { outbase: BUILD_DIR, outdir: BUILD_DIR, allowOverwrite: true };
  await build({ entryPoints, ...inPlace, minify: true, logLevel: 'error' });
}

/** Exports the web app once for this process and those that it starts. */
export async function ensureWebBuild() {
  if (metroUrl || process.env.SATLIGHT_WEB_BUILT) return;
  console.error('Building the web app…');
  await exportApp({ build: 'test', platform: 'web', outputDir: BUILD_DIR, flags: ['--no-minify'] });
  await minifyScripts();
  process.env.SATLIGHT_WEB_BUILT = '1';
}

/** Where the app is served. Files are looked up for each request, so the build can come later. */
export async function serveWebBuild() {
  return metroUrl ? { url: metroUrl } : serve(sirv(BUILD_DIR, { single: true, dev: true }));
}
