import { getDocumentAsync } from "expo-document-picker";
import { File } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import { CancellationError } from "@/lib/errors";

import type { FileExchange } from "../Services";
import { deleteCacheDirectory, openCacheDirectory } from "./cacheDirectories";

const EXPORT_DIRECTORY = "exports";
/** Where expo-document-picker copies a picked file, on both platforms. */
const PICKER_DIRECTORY = "DocumentPicker";

export const fileExchange: FileExchange = {
  async pickFile() {
    // No type filter: file managers label CSV files with many different MIME types.
    const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
    const asset = assets?.[0];
    if (!asset) {
      throw new CancellationError("The document picker was cancelled");
    }
    const file = new File(asset.uri);
    return { name: asset.name, byteCount: file.size, readText: () => file.text() };
  },

  // The file is kept after sharing, because on Android the receiving app may read it later.
  async shareFile({ name, mimeType, text }) {
    deleteCacheDirectory(EXPORT_DIRECTORY);
    const file = new File(openCacheDirectory(EXPORT_DIRECTORY), name);
    file.write(text);
    await shareAsync(file.uri, { mimeType });
  },

  deleteTemporaryFiles() {
    deleteCacheDirectory(EXPORT_DIRECTORY);
    deleteCacheDirectory(PICKER_DIRECTORY);
  },
};
