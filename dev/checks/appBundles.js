import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { CommandError } from '../cli/CommandError.js';
import { ROOT_DIRECTORY } from '../paths.js';

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'dist');
const MAX_BUNDLE_BYTES = 8_000_000;
const EXPECTED_FONT_PATTERNS = [
  /PlusJakartaSans_(500Medium|700Bold|800ExtraBold)\.ttf$/,
  /Ionicons\.ttf$/,
  // On Android, expo-router imports these for its native tabs, whether or not an app uses them.
  /@expo-google-fonts\/material-symbols\//,
];

function readJson(relativePath) {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, relativePath), 'utf8'));
}

/** Checks the output of `npm run build` for development code, its size and unused fonts. */
export function checkAppBundle(platform) {
  const { bundle } = readJson('metadata.json').fileMetadata[platform];
  const { sources } = readJson(`${bundle}.map`);
  if (!sources.includes('/App.jsx')) {
    throw new CommandError(`the ${platform} source map does not list /App.jsx.`);
  }
  const devSources = sources.filter((source) => /^\/(dev|test)\//.test(source));
  if (devSources.length > 0) {
    throw new CommandError(`the ${platform} bundle contains ${devSources.join(', ')}.`);
  }
  const byteCount = statSync(path.join(OUTPUT_DIRECTORY, bundle)).size;
  if (byteCount > MAX_BUNDLE_BYTES) {
    throw new CommandError(
      `the ${platform} bundle has ${byteCount} bytes; the limit is ${MAX_BUNDLE_BYTES}.`,
    );
  }
  const unexpectedFonts = sources
    .filter((source) => /\.(ttf|otf)$/.test(source))
    .filter((source) => !EXPECTED_FONT_PATTERNS.some((pattern) => pattern.test(source)));
  if (unexpectedFonts.length > 0) {
    throw new CommandError(`the ${platform} bundle contains ${unexpectedFonts.join(', ')}.`);
  }
  console.log(`${platform}: ${byteCount} bytes, nothing from dev/ or test/`);
}
