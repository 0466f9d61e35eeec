import { printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";

export interface PdfDocument {
  fileName: string;
  html: string;
  /** The page size in PostScript points. */
  width: number;
  height: number;
}

export async function sharePdf({
  html,
  width,
  height,
}: PdfDocument): Promise<void> {
  const { uri } = await printToFileAsync({ html, width, height });
  await shareAsync(uri, { mimeType: "application/pdf", UTI: "com.adobe.pdf" });
}
