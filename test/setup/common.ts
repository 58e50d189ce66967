import { format } from "node:util";

import fc from "fast-check";

fc.configureGlobal({ seed: 20270113 });

let messages: string[] = [];

beforeEach(() => {
  messages = [];
  for (const method of ["error", "warn"] as const) {
    jest.spyOn(console, method).mockImplementation((...values) => {
      messages.push(`console.${method}: ${format(...values)}`);
    });
  }
});

afterEach(() => {
  if (messages.length > 0) {
    throw new Error(messages.join("\n\n"));
  }
});
