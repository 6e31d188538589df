import { getDocumentAsync } from 'expo-document-picker';
import type { PickedFile } from './picked-file.ts';

export async function pickFile(): Promise<PickedFile | undefined> {
  const asset = (await getDocumentAsync({ base64: false })).assets?.[0];
  if (!asset?.file) return undefined;
  const { file, uri } = asset;
  return {
    name: file.name,
    size: file.size,
    read: async (offset, length) => new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
    close: () => URL.revokeObjectURL(uri),
  };
}
