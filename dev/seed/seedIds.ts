import { v5 as uuidV5 } from "uuid";

const SEED_NAMESPACE = "6f1c9a52-3b7e-4d08-9c41-b5a2e87d0f36";

/** The same `keyParts` give the same UUID, so a second run overwrites the first. */
export function createSeedId(...keyParts: (string | number)[]): string {
  return uuidV5(keyParts.join("/"), SEED_NAMESPACE);
}
