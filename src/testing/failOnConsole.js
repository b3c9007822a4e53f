import { format } from 'node:util';

// React reports an update outside `act`, a missing key or an invalid prop only on the console.
const messages = [];

for (const method of ['error', 'warn']) {
  const print = console[method];
  console[method] = (...values) => {
    messages.push(`console.${method}: ${format(...values)}`);
    print(...values);
  };
}

afterEach(() => {
  if (messages.length > 0) {
    throw new Error(messages.splice(0).join('\n'));
  }
});
