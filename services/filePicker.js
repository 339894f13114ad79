import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { ProgrammeError } from '../domain/programme/ProgrammeError';

/** Opens the system's file picker. Returns `{ name, byteCount, readText }`, or null if cancelled. */
export async function pickTextFile() {
  // Android reports many MIME types for CSV, so a type filter would hide valid files.
  const { canceled, assets } = await getDocumentAsync().catch((error) => {
    // The picker copies the file, which fails for one in cloud storage that cannot be downloaded.
    throw new ProgrammeError('file-unavailable', `getDocumentAsync failed: ${error.message}`);
  });
  if (canceled) return null;
  const file = new File(assets[0].uri);
  return { name: assets[0].name, byteCount: file.size, readText: () => file.text() };
}
