import { File } from "expo-file-system";
import sortBy from "lodash/sortBy";
import trimEnd from "lodash/trimEnd";

import type { MediaStore } from "../Services";
import { deleteCacheDirectory, openCacheDirectory } from "./cacheDirectories";

const AUDIO_DIRECTORY = "audio";
const PARTIAL_DOWNLOAD_DIRECTORY = "audio-partial";
const DEFAULT_MAX_CACHE_BYTES = 200_000_000;

/** A valid `audioKey` has a dot only before its extension, so two keys never share a name. */
function getFile(directoryName: string, audioKey: string): File {
  return new File(openCacheDirectory(directoryName), audioKey.replaceAll("/", "."));
}

export class HttpMediaStore implements MediaStore {
  private readonly downloadingKeys = new Set<string>();

  constructor(
    private readonly baseUrl: string,
    private readonly maxCacheBytes = DEFAULT_MAX_CACHE_BYTES,
  ) {}

  getUrl(audioKey: string): string {
    const cachedFile = getFile(AUDIO_DIRECTORY, audioKey);
    return cachedFile.exists ? cachedFile.uri : this.getRemoteUrl(audioKey);
  }

  /** The file enters the cache only when complete: Android keeps what a failed download wrote. */
  async download(audioKey: string): Promise<void> {
    const cachedFile = getFile(AUDIO_DIRECTORY, audioKey);
    if (cachedFile.exists || this.downloadingKeys.has(audioKey)) {
      return;
    }
    this.downloadingKeys.add(audioKey);
    try {
      const partialFile = getFile(PARTIAL_DOWNLOAD_DIRECTORY, audioKey);
      await File.downloadFileAsync(this.getRemoteUrl(audioKey), partialFile, { idempotent: true });
      await partialFile.move(cachedFile);
      this.evictOldestFiles();
    } finally {
      this.downloadingKeys.delete(audioKey);
      if (this.downloadingKeys.size === 0) {
        deleteCacheDirectory(PARTIAL_DOWNLOAD_DIRECTORY);
      }
    }
  }

  clearCache(): void {
    deleteCacheDirectory(AUDIO_DIRECTORY);
  }

  private getRemoteUrl(audioKey: string): string {
    return `${trimEnd(this.baseUrl, "/")}/${audioKey}`;
  }

  private evictOldestFiles(): void {
    const files = openCacheDirectory(AUDIO_DIRECTORY)
      .list()
      .filter((file) => file instanceof File);
    let totalByteCount = 0;
    for (const file of sortBy(files, (file) => file.lastModified).reverse()) {
      totalByteCount += file.size;
      if (totalByteCount > this.maxCacheBytes) {
        file.delete();
      }
    }
  }
}
