import type { Schemas } from '@/api/client';

/** A WebSocket whose server accepts any token. */
export class SocketStub {
  static instances: SocketStub[] = [];
  static isServerUp = true;

  readonly sentMessages: Schemas['ClientMessage'][] = [];
  isClosed = false;
  onopen: (() => void) | null = null;
  onmessage: ((event: { data: string }) => void) | null = null;
  onclose: ((event: { code: number }) => void) | null = null;

  constructor(readonly url: string) {
    SocketStub.instances.push(this);
    void Promise.resolve().then(() => (SocketStub.isServerUp ? this.onopen?.() : this.close(1006)));
  }

  send(data: string): void {
    const message: Schemas['ClientMessage'] = JSON.parse(data);
    this.sentMessages.push(message);
    if (message.type === 'authenticate') this.receive({ type: 'ready' });
  }

  receive(message: Schemas['ServerMessage']): void {
    this.onmessage?.({ data: JSON.stringify(message) });
  }

  close(code = 1000): void {
    this.isClosed = true;
    this.onclose?.({ code });
  }
}

export function installSocketStub(): void {
  SocketStub.instances = [];
  SocketStub.isServerUp = true;
  Object.assign(globalThis, { WebSocket: SocketStub });
}
