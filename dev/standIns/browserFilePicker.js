import { getDocumentAsync } from 'expo-document-picker';

/** `pickTextFile` for the browser preview, where expo-file-system cannot read files. */
export async function pickBrowserTextFile() {
  const { canceled, assets } = await getDocumentAsync();
  if (canceled) return null;
  const { file } = assets[0];
  return { name: file.name, byteCount: file.size, readText: () => file.text() };
}
