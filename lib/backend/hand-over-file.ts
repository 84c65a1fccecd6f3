import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export async function handOverFile(name: string, chunks: Uint8Array<ArrayBuffer>[]): Promise<void> {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  for (const chunk of chunks) file.write(chunk, { append: true });
  await shareAsync(file.uri);
}
