import { format } from 'node:util';

// A test that expects a warning or an error replaces these with `jest.spyOn(console, ...)`.
const messages = [];
for (const method of ['warn', 'error']) {
  console[method] = (...values) => messages.push(`console.${method}: ${format(...values)}`);
}

afterEach(() => {
  if (messages.length > 0) throw new Error(messages.splice(0).join('\n\n'));
});
