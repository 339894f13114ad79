import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { checkAppBundle } from '../../dev/checks/appBundles.js';

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'tablecall-bundle-'));
afterAll(() => rmSync(outputDirectory, { recursive: true }));

function checkExport({ sources = ['/App.jsx'], byteCount = 100 }) {
  const files = {
    'metadata.json': JSON.stringify({ fileMetadata: { ios: { bundle: 'index.hbc' } } }),
    'index.hbc': Buffer.alloc(byteCount),
    'index.hbc.map': JSON.stringify({ sources }),
  };
  for (const [fileName, content] of Object.entries(files)) {
    writeFileSync(path.join(outputDirectory, fileName), content);
  }
  return checkAppBundle(outputDirectory, 'ios');
}

test('accepts a package that has a directory named dev', () => {
  expect(checkExport({ sources: ['/App.jsx', '/node_modules/a/dev/index.js'] })).toBe(100);
});

test.each(['/dev/testLogins.js', '/test/support/phone.jsx', '/node_modules/a/Feather.ttf'])(
  'rejects a bundle that contains %s',
  (source) => {
    expect(() => checkExport({ sources: ['/App.jsx', source] })).toThrow(source);
  },
);

test('rejects a bundle over the size limit', () => {
  expect(() => checkExport({ byteCount: 8_000_001 })).toThrow('has 8000001 bytes');
});

test('rejects a source map whose paths are not relative to the repository', () => {
  expect(() => checkExport({ sources: ['/home/a/App.jsx'] })).toThrow('does not list /App.jsx');
});
