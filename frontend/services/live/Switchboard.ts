import type { Admission, Peer, Signal } from '@gym/domain/contracts/liveCalls';
import { countdown } from './countdown';
import type { Participant } from './LiveCall';
import { PeerLink, type LinkOptions } from './PeerLink';

const OFFER_AGAIN_MS = 10_000;

interface Options extends Admission, Pick<LinkOptions, 'ownTracks'> {
  send(signal: Signal): void;
  onChange(others: Participant[]): void;
}

/** Keeps a link to everyone at the other end, for as long as one socket connection lasts. */
export class Switchboard {
  private peers: Peer[] = [];
  private readonly links = new Map<string, { link: PeerLink; waiting(on: boolean): void }>();

  constructor(private readonly options: Options) {}

  setPeers(peers: Peer[]): void {
    const gone = this.peers.filter(({ id }) => !peers.some((peer) => peer.id === id));
    this.peers = peers;
    for (const { id } of gone) this.unlink(id);
    for (const { id } of peers) if (!this.links.has(id)) this.offer(id, 1);
    this.report();
  }

  receive({ peerId, attempt, message }: Signal): void {
    let link = this.links.get(peerId)?.link;
    if (!this.options.isCoach && attempt > (link?.attempt ?? 0)) link = this.link(peerId, attempt);
    if (link?.attempt === attempt) link.receive(message);
  }

  refreshTracks(): void {
    for (const { link } of this.links.values()) link.refreshTracks();
  }

  close(): void {
    for (const peerId of this.links.keys()) this.unlink(peerId);
  }

  private offer(peerId: string, attempt: number): void {
    if (this.options.isCoach) this.link(peerId, attempt).offer();
  }

  private link(peerId: string, attempt: number): PeerLink {
    this.unlink(peerId);
    const { iceServers, ownTracks, send } = this.options;
    const waiting = countdown(OFFER_AGAIN_MS, () => this.offer(peerId, attempt + 1));
    const onChange = (): void => {
      waiting(!link.media.connected);
      this.report();
    };
    const link = new PeerLink({
      attempt,
      iceServers,
      ownTracks,
      onChange,
      send: (message) => send({ peerId, attempt, message }),
    });
    this.links.set(peerId, { link, waiting });
    onChange();
    return link;
  }

  private unlink(peerId: string): void {
    const linked = this.links.get(peerId);
    linked?.waiting(false);
    linked?.link.close();
    this.links.delete(peerId);
  }

  private report(): void {
    this.options.onChange(
      this.peers.map((peer) => ({
        ...peer,
        connected: false,
        ...this.links.get(peer.id)?.link.media,
      })),
    );
  }
}
