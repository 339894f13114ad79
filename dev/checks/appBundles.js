import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { CommandError } from '../cli/CommandError.js';

const MAX_BUNDLE_BYTES = 8_000_000;
const EXPECTED_FONT_PATTERNS = [
  /PlusJakartaSans_(500Medium|700Bold|800ExtraBold)\.ttf$/,
  /Ionicons\.ttf$/,
  // On Android, expo-router imports these for its native tabs, whether or not an app uses them.
  /@expo-google-fonts\/material-symbols\//,
];

function readJson(directory, relativePath) {
  return JSON.parse(readFileSync(path.join(directory, relativePath), 'utf8'));
}

/** Returns the bundle's size. Throws when it is too large, or has development code or unused fonts. */
export function checkAppBundle(outputDirectory, platform) {
  const { bundle } = readJson(outputDirectory, 'metadata.json').fileMetadata[platform];
  const { sources } = readJson(outputDirectory, `${bundle}.map`);
  if (!sources.includes('/App.jsx')) {
    throw new CommandError(`the ${platform} source map does not list /App.jsx.`);
  }
  const devSources = sources.filter((source) => /^\/(dev|test)\//.test(source));
  if (devSources.length > 0) {
    throw new CommandError(`the ${platform} bundle contains ${devSources.join(', ')}.`);
  }
  const byteCount = statSync(path.join(outputDirectory, bundle)).size;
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
  return byteCount;
}
