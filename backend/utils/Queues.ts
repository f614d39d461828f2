import { AsyncResource } from 'node:async_hooks';
import AsyncLock from 'async-lock';

/** Work under one key takes turns in this process. A rush waits rather than being refused. */
export class Queues {
  private readonly lock = new AsyncLock({ maxPending: Infinity });

  acquire<Result>(key: string, work: () => Promise<Result>): Promise<Result> {
    // Unbound, it would run on behalf of the request that was ahead of it.
    return this.lock.acquire(key, AsyncResource.bind(work));
  }

  isBusy(key: string): boolean {
    return this.lock.isBusy(key);
  }
}
