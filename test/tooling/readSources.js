import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const ROOT_DIRECTORY = path.join(__dirname, '../..');

/** Returns `[filePath, source]` for each module under `directory`, generated files aside. */
export function readSources(directory) {
  const fileNames = readdirSync(path.join(ROOT_DIRECTORY, directory), { recursive: true });
  return fileNames
    .filter((fileName) => fileName.endsWith('.js') && !/^(lib|node_modules)\b/.test(fileName))
    .map((fileName) => path.join(directory, fileName))
    .map((filePath) => [filePath, readFileSync(path.join(ROOT_DIRECTORY, filePath), 'utf8')]);
}
