import type { LiveEvent } from '@/api/generated';

const NORMAL_CLOSE_CODE = 1000;

export class FakeSocket {
  isSubscribed = false;
  onopen: (() => void) | null = null;
  onclose: ((event: { code: number }) => void) | null = null;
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

  close(code = NORMAL_CLOSE_CODE): void {
    this.isSubscribed = false;
    this.onclose?.({ code });
  }
}
