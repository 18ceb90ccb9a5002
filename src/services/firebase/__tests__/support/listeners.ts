import { EventEmitter, once } from "node:events";

/** Records each value that `subscribe` passes to its listener. */
export function recordValues(subscribe) {
  const values = [];
  const emitter = new EventEmitter();
  const unsubscribe = subscribe((value) => {
    values.push(value);
    emitter.emit("value");
  });

  /** Resolves to the latest value, once that satisfies `isExpected`. */
  async function waitForValue(isExpected = () => true) {
    while (values.length === 0 || !isExpected(values.at(-1))) {
      await once(emitter, "value");
    }
    return values.at(-1);
  }

  return { values, waitForValue, unsubscribe };
}
