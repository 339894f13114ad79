import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { getErrorMessage } from '../../constants/refusals';
import { pickTextFile } from '../../services/filePicker';
import { readProgrammeFile } from '../../services/programmeFile';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({ File: jest.fn() }));

// The picker's copy in the cache has a generated name.
const ASSET = { name: 'programme.csv', uri: 'file:///cache/DocumentPicker/8f3a.csv' };

function mockPickedFile(readText) {
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [ASSET] });
  File.mockImplementation((uri) => ({ size: 42, text: () => readText(uri) }));
}

test('returns the original name and the size of the picked file', async () => {
  mockPickedFile();

  expect(await pickTextFile()).toMatchObject({ name: 'programme.csv', byteCount: 42 });
});

test('reads the picker’s copy of the file', async () => {
  mockPickedFile(async (uri) => `text of ${uri}`);

  const file = await pickTextFile();

  expect(await file.readText()).toBe(`text of ${ASSET.uri}`);
});

test('returns null when the picker is cancelled', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await pickTextFile()).toBeNull();
});

test('tells the user when the picker cannot copy the file', async () => {
  getDocumentAsync.mockRejectedValue(new Error('Inputstream was null'));

  const message = await pickTextFile().catch(getErrorMessage);

  expect(message).toMatch(/couldn’t open that file/);
});

test.each([
  ['rejects, as on iOS', () => Promise.reject(new Error('unknown text encoding'))],
  ['has U+FFFD, as on Android', () => Promise.resolve('Game,Room\nCaf\ufffd,Attic')],
])('refuses a file that is not UTF-8 when the read %s', async (_, readText) => {
  mockPickedFile(readText);

  const programme = readProgrammeFile(await pickTextFile(), { timezone: 'UTC' });

  await expect(programme).rejects.toMatchObject({ reason: 'programme-encoding' });
});
