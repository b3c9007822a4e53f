import { closeClients } from './clients.js';
import { closeContexts } from './emulator.js';

expect.extend({
  /** Passes when the promise rejects with `reason`, from a callable or from an `AppError`. */
  async toBeRefusedWith(promise, expectedReason) {
    const outcome = await promise.then(
      () => 'no refusal',
      (error) => error.details?.reason ?? error.reason ?? String(error),
    );
    return {
      pass: outcome === expectedReason,
      message: () => `Expected the refusal ${expectedReason}, received: ${outcome}`,
    };
  },
});

afterAll(async () => {
  await closeClients();
  await closeContexts();
});
