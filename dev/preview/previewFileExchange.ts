import { getDocumentAsync } from "expo-document-picker";
import noop from "lodash/noop";

import { CancellationError } from "@/lib/errors";
import type { FileExchange } from "@/services/Services";

export const previewFileExchange: FileExchange = {
  async pickFile() {
    const { assets } = await getDocumentAsync({ base64: false });
    const file = assets?.[0]?.file;
    if (!file) {
      throw new CancellationError("The file chooser was cancelled");
    }
    return { name: file.name, byteCount: file.size, readText: () => file.text() };
  },

  async shareFile({ name, mimeType, text }) {
    const link = document.createElement("a");
    link.download = name;
    link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
    link.click();
  },

  // A browser makes no temporary copies.
  deleteTemporaryFiles: noop,
};
