import type { DeviceServices } from "../services/deviceServices";

function downloadFile(fileName: string, content: string, type: string): void {
  const link = document.createElement("a");
  link.href = URL.createObjectURL(new Blob([content], { type }));
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}

/** Fakes for the native services that the browser preview lacks. */
export const browserServices: DeviceServices = {
  requestConfirmation: async ({ title, message }) =>
    window.confirm(`${title}\n\n${message}`),
  setNativeColorScheme: (scheme) => {
    document.documentElement.style.colorScheme =
      scheme === "light" || scheme === "dark" ? scheme : "light dark";
  },
  sharePdf: async ({ fileName, html }) =>
    downloadFile(`${fileName}.html`, html, "text/html"),
  shareTextFile: async ({ fileName, text }) =>
    downloadFile(fileName, text, "text/plain"),
};
