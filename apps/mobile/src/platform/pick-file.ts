import { getDocumentAsync } from 'expo-document-picker';
import { File, FileMode } from 'expo-file-system';
import type { PickedFile } from './picked-file.ts';

/** Shows the system's picker for a file of any type. Undefined if it is dismissed. */
export async function pickFile(): Promise<PickedFile | undefined> {
  // A provider such as a cloud drive may not allow reading in place, so the picker makes a copy, which `close` deletes.
  const asset = (await getDocumentAsync({ copyToCacheDirectory: true })).assets?.[0];
  if (!asset) return undefined;
  const copy = new File(asset.uri);
  const handle = copy.open(FileMode.ReadOnly);
  return {
    name: asset.name,
    size: copy.size,
    // It blocks, so that two readers cannot move each other's offset.
    read(offset, length) {
      handle.offset = offset;
      return Promise.resolve(handle.readBytesSync(length));
    },
    close() {
      handle.close();
      copy.delete();
    },
  };
}
