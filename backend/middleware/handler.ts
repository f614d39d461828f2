import type { User } from '@gym/domain/contracts/account';
import type { ParamsOf, Parsed, Sent } from '@gym/domain/contracts/endpoint';
import type { Request, Response } from 'express';
import type { PreparedJson } from '../utils/preparedJson';

/** What a route's guard lets through. */
export interface SignedInCaller {
  user: User;
  signInId: string;
}

export interface ClubCaller extends SignedInCaller {
  user: User & { homeClubId: string };
}

export interface ClubSystemCaller {
  clubId: string;
}

export interface Call<Endpoint, Route> {
  params: ParamsOf<Route>;
  query: Parsed<Endpoint, 'query'>;
  body: Parsed<Endpoint, 'body'>;
  /** The phone's zone, UTC unless sent. A bad one is a 400 on the routes that read it. */
  readonly timeZone: string;
  now: Date;
  req: Request;
  /** Preset to the contract's status. Change that, add headers, or send and await a stream. */
  res: Response;
}

/** What a handler returns once it has written the contract's response to `res` itself. */
export const STREAMED = { streamed: true } as const;

type Answer<Endpoint> = Endpoint extends { response: unknown }
  ? Sent<Endpoint, 'response'> | PreparedJson<Sent<Endpoint, 'response'>> | typeof STREAMED
  : unknown;

/** A controller: takes parsed input and returns the contract's response. */
export type Handler<Api, Route extends keyof Api, Caller = SignedInCaller> = (
  call: Call<Api[Route], Route> & Caller,
) => Answer<Api[Route]> | Promise<Answer<Api[Route]>>;

/** For the `anyone` guard: there is no user. */
export type PublicHandler<Api, Route extends keyof Api> = Handler<Api, Route, object>;

/** For the `linked` and `staff` guards: the user has a club. */
export type ClubHandler<Api, Route extends keyof Api> = Handler<Api, Route, ClubCaller>;
