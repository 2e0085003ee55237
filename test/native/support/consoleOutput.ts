/** Fails a test that leaves a warning or an error in the console. */
import { format } from 'node:util';

const messages: string[] = [];

/** Returns the messages so far and clears them, for a test that expects some. */
export function takeConsoleMessages() {
  return messages.splice(0);
}

for (const method of ['warn', 'error'] as const) {
  jest.spyOn(console, method).mockImplementation((...values) => messages.push(format(...values)));
}

afterEach(() => expect(takeConsoleMessages()).toEqual([]));
