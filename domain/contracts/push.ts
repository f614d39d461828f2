import { z } from 'zod';
import { Id, text } from './common';
import type { Api } from './endpoint';

export const PushPayload = z.object({ type: z.enum(['news', 'classCancelled']), id: Id });
export type PushPayload = z.infer<typeof PushPayload>;

export const Push = z.object({ id: Id, title: z.string(), body: z.string(), payload: PushPayload });
export type Push = z.infer<typeof Push>;

export const PUSH_NAMESPACE = '/push';

/** What the server sends on the push socket. It sends again later what was not acknowledged. */
export interface PushEvents {
  push: (push: Push, acknowledge: () => void) => void;
}

export const pushApi = {
  'PUT /me/push-token': {
    summary: 'Register this device for notifications',
    body: z.object({ token: text('Token', 1, 500) }),
  },
  'POST /me/pushes/collect': {
    summary: 'Take the pushes that no device has received',
    response: z.object({ items: z.array(Push) }),
  },
} satisfies Api;
