import { clientIdSchema } from "@bandi/domain";

import { createId } from "../ids";

// Hermes has no global `crypto`.
beforeAll(() => Object.defineProperty(globalThis, "crypto", { value: undefined }));

it("creates an id that the server accepts", () => {
  expect(clientIdSchema.safeParse(createId()).success).toBe(true);
});

it("creates a different id on each call", () => {
  expect(createId()).not.toBe(createId());
});
