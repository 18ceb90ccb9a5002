import { Directory, Paths } from "expo-file-system";

/** Creates the directory if needed, since the system may remove it at any time. */
export function openCacheDirectory(name: string): Directory {
  const directory = new Directory(Paths.cache, name);
  directory.create({ idempotent: true });
  return directory;
}

export function deleteCacheDirectory(name: string): void {
  openCacheDirectory(name).delete();
}
