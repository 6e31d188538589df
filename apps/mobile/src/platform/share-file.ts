import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/** Offers text as a file, through the system's share sheet. */
export async function shareFile(name: string, mimeType: string, text: string): Promise<void> {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  await file.write(text);
  await shareAsync(file.uri, { mimeType, dialogTitle: name });
}
