/** The size of `value` in storage, where redux-persist serializes it to JSON twice. */
export function countJsonBytes(value: unknown): number {
  return new TextEncoder().encode(JSON.stringify(JSON.stringify(value))).length;
}
