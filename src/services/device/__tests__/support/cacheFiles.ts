import { Directory, Paths } from "expo-file-system";

export function listCachedFiles(directory = Paths.cache) {
  return directory
    .list()
    .flatMap((child) => (child instanceof Directory ? listCachedFiles(child) : [child.name]));
}

export function emptyCacheDirectory() {
  Paths.cache.list().forEach((child) => child.delete());
}
