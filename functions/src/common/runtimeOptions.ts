import { FUNCTIONS_REGION } from "@bandi/domain";

export const DEFAULT_OPTIONS = { region: FUNCTIONS_REGION, maxInstances: 20, timeoutSeconds: 60 };

/** For a function whose work grows with the size of a diary or of a comment thread. */
export const BULK_OPTIONS = { ...DEFAULT_OPTIONS, timeoutSeconds: 540 };
