import { readFile } from 'node:fs/promises';

const FONT_MODULE =
  '@fontsource-variable/plus-jakarta-sans/files/plus-jakarta-sans-latin-wght-normal.woff2';

export const FONT_PATH = '/plus-jakarta-sans.woff2';

/** Sends the app's typeface, so that the pages make no request to a third party. */
export async function sendFont(response) {
  const font = await readFile(new URL(import.meta.resolve(FONT_MODULE)));
  response.type('font/woff2').set('Cache-Control', 'public, max-age=2592000').send(font);
}
