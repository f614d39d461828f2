import AsyncLock from 'async-lock';

/** Work under one key takes turns in this process. A rush waits rather than being refused. */
export class Queues extends AsyncLock {
  constructor() {
    super({ maxPending: Infinity });
  }
}
