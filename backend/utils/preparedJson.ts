import { createHash } from 'node:crypto';
import { gzipSync } from 'node:zlib';

/** An answer serialised, tagged and compressed once, then sent as often as it is asked for. */
export class PreparedJson<Body> {
  /** Ties the bytes to their contract for the compiler. */
  declare readonly body?: Body;
  readonly bytes: Buffer;
  readonly etag: string;
  private compressed?: Buffer;

  /** `json` is the text of a `Body`. */
  constructor(json: string) {
    this.bytes = Buffer.from(json);
    this.etag = `W/"${createHash('sha1').update(this.bytes).digest('base64url')}"`;
  }

  get gzipped(): Buffer {
    return (this.compressed ??= gzipSync(this.bytes));
  }
}

export function prepareJson<Body>(body: Body): PreparedJson<Body> {
  return new PreparedJson(JSON.stringify(body));
}
