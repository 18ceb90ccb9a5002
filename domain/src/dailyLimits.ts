/** The number of actions that one user may take in one UTC day. */
export const DAILY_LIMITS = {
  entry: 200,
  comment: 300,
  report: 50,
  importedEntry: 40_000,
} as const;

export type LimitedAction = keyof typeof DAILY_LIMITS;
