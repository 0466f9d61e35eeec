import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

export interface TextFile {
  fileName: string;
  text: string;
}

export async function shareTextFile({
  fileName,
  text,
}: TextFile): Promise<void> {
  const file = new File(Paths.cache, fileName);
  file.write(text);
  await shareAsync(file.uri, {
    mimeType: "text/plain",
    UTI: "public.utf8-plain-text",
  });
}
