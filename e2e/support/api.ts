import type { User } from '@gym/domain/contracts/account';
import type { StandInAccount } from '@gym/domain/contracts/standIn';

/** Calls the API at paths such as `/programs`. All but `send` give the body, or throw on a refusal. */
export class Client {
  constructor(
    readonly serverUrl: string,
    readonly headers: Record<string, string> = {},
  ) {}

  async send<T>(
    method: string,
    path: string,
    body?: unknown,
  ): Promise<{ status: number; body: T }> {
    const response = await fetch(`${this.serverUrl}/api${path}`, {
      method,
      headers: {
        ...this.headers,
        ...(body !== undefined && { 'content-type': 'application/json' }),
      },
      body: JSON.stringify(body),
    });
    const text = await response.text();
    const isJson = response.headers.get('content-type')?.includes('json');
    return { status: response.status, body: isJson ? JSON.parse(text) : text };
  }

  get = this.accepted('GET');
  post = this.accepted('POST');
  put = this.accepted('PUT');
  patch = this.accepted('PATCH');
  delete = this.accepted('DELETE');

  private accepted(method: string): <T>(path: string, body?: unknown) => Promise<T> {
    return async <T>(path: string, body?: unknown) => {
      const answer = await this.send<T>(method, path, body);
      if (answer.status < 400) return answer.body;
      throw new Error(`${method} ${path} answered ${answer.status} ${JSON.stringify(answer.body)}`);
    };
  }
}

export class Account extends Client {
  constructor(
    serverUrl: string,
    readonly token: string,
    readonly user: User,
  ) {
    super(serverUrl, { authorization: `Bearer ${token}` });
  }
}

/** A signed-out client with the stand-in's own routes. */
export class StandInApi extends Client {
  async account(options: Partial<StandInAccount> = {}): Promise<Account> {
    const made = await this.post<{ token: string; user: User }>('/stand-in/accounts', options);
    return new Account(this.serverUrl, made.token, made.user);
  }

  /** The code in the last sign-in mail to this address. */
  async mailCode(to: string): Promise<string> {
    const mail = await this.get<{ code: string }>(`/stand-in/mail?to=${encodeURIComponent(to)}`);
    return mail.code;
  }

  /** Sets the server's clock; `null` restores it. The page's clock is `page.clock`. */
  async setClock(now: Date | string | null): Promise<void> {
    await this.put('/stand-in/clock', { now });
  }

  async forceConflict(on: boolean): Promise<void> {
    await this.put('/stand-in/force-conflict', { on });
  }
}
