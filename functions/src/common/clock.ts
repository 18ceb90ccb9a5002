/** Epoch milliseconds. Rewards, limits and stored times all read this one clock. */
export function getServerTime(): number {
  return Date.now();
}
