import { LRUCache } from 'lru-cache';

/**
 * A bounded read-through cache. It holds the read itself, not its result, so a read that was under
 * way when its row was forgotten cannot put the old value back.
 */
export class RowCache<Value> {
  private readonly reads: LRUCache<string, Promise<Value>>;

  constructor(
    max: number,
    private readonly load: (id: string) => Promise<Value>,
  ) {
    this.reads = new LRUCache({ max });
  }

  get(id: string): Promise<Value> {
    const cached = this.reads.get(id);
    if (cached) return cached;
    const read = this.load(id);
    this.reads.set(id, read);
    read.catch(() => this.forget(id));
    return read;
  }

  forget(id: string): void {
    this.reads.delete(id);
  }

  clear(): void {
    this.reads.clear();
  }
}
