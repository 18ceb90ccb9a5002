import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import { CancellationError } from "@/lib/errors";

import { fileExchange } from "../fileExchange";
import { emptyCacheDirectory, listCachedFiles } from "./support/cacheFiles";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

const BACKUP = { name: "diary.json", mimeType: "application/json", text: '["공황"]' };

function mockPickedFile(text) {
  const copy = new File(Paths.cache, "DocumentPicker", "copy.csv");
  copy.create({ intermediates: true });
  copy.write(text);
  getDocumentAsync.mockResolvedValue({
    canceled: false,
    assets: [{ name: "daylio.csv", uri: copy.uri }],
  });
}

beforeEach(emptyCacheDirectory);

it("returns the name, the byte count and the text of a picked file", async () => {
  mockPickedFile("공황");

  const file = await fileExchange.pickFile();

  expect([file.name, file.byteCount, await file.readText()]).toEqual(["daylio.csv", 6, "공황"]);
});

it("rejects with a CancellationError when the picker is closed", async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  await expect(fileExchange.pickFile()).rejects.toBeInstanceOf(CancellationError);
});

it("shares a file that the receiving app can still read afterwards", async () => {
  await fileExchange.shareFile(BACKUP);

  const [uri, options] = shareAsync.mock.lastCall;
  expect(new File(uri).textSync()).toBe('["공황"]');
  expect(options).toEqual({ mimeType: "application/json" });
});

it("keeps only the latest export", async () => {
  await fileExchange.shareFile(BACKUP);

  await fileExchange.shareFile({ ...BACKUP, name: "diary.csv" });

  expect(listCachedFiles()).toEqual(["diary.csv"]);
});

it("deletes exported and picked files in deleteTemporaryFiles", async () => {
  mockPickedFile("private text");
  await fileExchange.shareFile(BACKUP);

  fileExchange.deleteTemporaryFiles();

  expect(listCachedFiles()).toEqual([]);
});
