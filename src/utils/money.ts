import { isolateLtr } from './text';

const shekelFormat = new Intl.NumberFormat('en-US', { minimumFractionDigits: 2 });

export function formatMoney(agorot: number, sign: '' | '+' | '−' = ''): string {
  return isolateLtr(`${sign}₪${shekelFormat.format(agorot / 100)}`);
}
