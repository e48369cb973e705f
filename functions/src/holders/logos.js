import { existsSync, readFileSync } from 'node:fs';

import { oncePerKey } from '../cache/derive.js';

// Files are read one by one when asked for: importing simple-icons would parse its 3,000 marks.
const FOLDERS = { country: 'flag-icons/flags/1x1', company: 'simple-icons/icons' };

const packageFile = (name) => new URL(import.meta.resolve(name));
const logoFile = (kind, logo) => packageFile(`${FOLDERS[kind]}/${logo}.svg`);

const brands = oncePerKey(() => JSON.parse(readFileSync(packageFile('simple-icons/icons.json'))));

/** A company's mark comes black and edge to edge. This gives it its colour, and room to be cropped. */
function onBrandColour(svg, logo) {
  const { hex } = brands().find(({ slug }) => slug === logo);
  const [mark] = svg.match(/<path[^>]+>/);
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 40 40"><rect width="40" height="40" fill="#${hex}"/><g fill="white" transform="translate(8 8)">${mark}</g></svg>`;
}

export const logoExists = (kind, logo) => existsSync(logoFile(kind, logo));

/** A square SVG picture. */
export const drawLogo = oncePerKey((kind, logo) => {
  const svg = readFileSync(logoFile(kind, logo), 'utf8');
  return kind === 'country' ? svg : onBrandColour(svg, logo);
});
