import { format } from 'node:util';

let errorMessages = [];

beforeEach(() => {
  errorMessages = [];
  console.error = (...values) => errorMessages.push(format(...values));
});

afterEach(() => {
  if (errorMessages.length > 0) throw new Error(`console.error was called:\n${errorMessages[0]}`);
});
