import { File, Paths } from "expo-file-system";
import { printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";

export interface PdfDocument {
  /** Without an extension. */
  fileName: string;
  html: string;
  /** The page size in whole PostScript points. */
  width: number;
  height: number;
}

/** Stops Android's WebView from applying the system font scale to the page. */
const TEXT_ZOOM_PERCENT = 100;

/** Prints `html` without margins, the default on both platforms, and opens the share sheet. */
export async function sharePdf({
  fileName,
  html,
  width,
  height,
}: PdfDocument): Promise<void> {
  // expo-print's own file has a random name, and in Expo Go on Android it can lie
  // outside the directories that expo-file-system may read, so its bytes are copied.
  const { base64 } = await printToFileAsync({
    html,
    width,
    height,
    textZoom: TEXT_ZOOM_PERCENT,
    base64: true,
  });
  if (!base64) throw new Error(`expo-print returned no data for "${fileName}"`);
  const file = new File(Paths.cache, `${fileName}.pdf`);
  file.write(base64, { encoding: "base64" });
  await shareAsync(file.uri, {
    mimeType: "application/pdf",
    UTI: "com.adobe.pdf",
  });
}
