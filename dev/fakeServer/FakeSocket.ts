import type { LiveEvent } from '@/api/generated';

export class FakeSocket {
  isSubscribed = false;
  onopen: (() => void) | null = null;
  onclose: (() => void) | null = null;
  onmessage: ((message: { data: string }) => void) | null = null;

  constructor(
    readonly path: string,
    isAccepted: boolean,
  ) {
    queueMicrotask(() => (isAccepted ? this.onopen?.() : this.close()));
  }

  send(): void {
    this.isSubscribed = true;
    this.emitEvent({ type: 'ready' });
  }

  emitEvent(event: LiveEvent): void {
    this.onmessage?.({ data: JSON.stringify(event) });
  }

  close(): void {
    this.isSubscribed = false;
    this.onclose?.();
  }
}
