import { PUSH_NAMESPACE, type PushEvents } from '@gym/domain/contracts/push';
import type { Namespace, Server, Socket } from 'socket.io';
import { Push, type PushRow } from '../models/Push';
import { isFor, markReceived, missedPushes, toMessage } from './pushes';
import { signedInOnly, userOn } from './socketGuard';
import { watchCollection } from './watchCollection';

type Device = Socket<object, PushEvents>;

/** Without `fresh`, sends what was missed. */
async function deliver(device: Device, fresh?: PushRow): Promise<void> {
  // After any failure the app connects again, and is either turned away or brought up to date.
  const hangUp = (): void => void device.conn.close();
  try {
    const user = await userOn(device);
    const due = fresh ? [fresh].filter((push) => isFor(push, user)) : await missedPushes(user);
    for (const push of due) {
      device.emit(
        'push',
        toMessage(push),
        () => void markReceived(user.id, push._id).catch(hangUp),
      );
    }
  } catch {
    hangUp();
  }
}

/** Each process delivers to its own sockets, whichever process stored the push. */
export async function servePushes(io: Server): Promise<void> {
  const devices: Namespace<object, PushEvents> = io.of(PUSH_NAMESPACE);
  const deliverToAll = (fresh?: PushRow): void =>
    devices.sockets.forEach((device) => void deliver(device, fresh));

  devices.use(signedInOnly).on('connection', (device) => void deliver(device));
  await watchCollection(Push, {
    match: { operationType: 'insert' },
    onChange: (_id, change) =>
      change.operationType === 'insert' && deliverToAll(change.fullDocument),
    onGap: () => deliverToAll(),
  });
}
