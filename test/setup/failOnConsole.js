// Fails a test that calls console.error or console.warn. A test that expects a
// call uses jest.spyOn(console, 'error').mockImplementation(() => {}).
import { format } from 'node:util';

const unexpectedMessages = [];

// Throwing from the console method would let the code under test catch the
// error, so messages are collected and reported after the test.
beforeEach(() => {
  for (const method of ['error', 'warn']) {
    console[method] = (...args) => {
      unexpectedMessages.push(`console.${method}: ${format(...args)}`);
    };
  }
});

afterEach(() => {
  const messages = unexpectedMessages.splice(0);
  if (messages.length > 0) {
    throw new Error(`Unexpected console output:\n\n${messages.join('\n\n')}`);
  }
});
