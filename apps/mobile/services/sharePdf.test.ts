import { File } from "expo-file-system";
import { printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";
import { sharePdf } from "./sharePdf";

jest.mock("expo-print", () => ({ printToFileAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

const document = { fileName: "oval", html: "<p>", width: 595, height: 842 };
const printResult = { uri: "file:///Print/1234.pdf", numberOfPages: 1 };

beforeEach(() => {
  jest.mocked(shareAsync).mockClear();
  jest
    .mocked(printToFileAsync)
    .mockResolvedValue({ ...printResult, base64: btoa("%PDF") });
});

test("the page is printed at the document's size, without margins or font scaling", async () => {
  await sharePdf(document);

  expect(printToFileAsync).toHaveBeenLastCalledWith({
    html: "<p>",
    width: 595,
    height: 842,
    textZoom: 100,
    base64: true,
  });
});

test("the printed bytes are shared under the document's name", async () => {
  await sharePdf(document);

  const [uri, options] = jest.mocked(shareAsync).mock.calls[0];
  expect(uri).toMatch(/\/oval\.pdf$/);
  expect(await new File(uri).text()).toBe("%PDF");
  expect(options.mimeType).toBe("application/pdf");
});

test("an empty print result is an error, and nothing is shared", async () => {
  jest.mocked(printToFileAsync).mockResolvedValue(printResult);

  await expect(sharePdf(document)).rejects.toThrow('no data for "oval"');
  expect(shareAsync).not.toHaveBeenCalled();
});
