import {
  applyBookingChange,
  type Booking,
  type BookingRequest,
  type ChangeQuoteRequest,
  type Club,
  createBooking,
  createPayment,
  getBooking,
  listClubs,
  listClubSlots,
  type Payment,
  type PaymentRequest,
  type Profile,
  quoteBookingChange,
  type Slot,
} from '@/api/generated';
import { type Client, createClient } from '@/api/generated/client';

import type { TestServer } from './TestServer';

interface SlotCriteria {
  clubName?: string;
  date?: string;
  priceAgorot?: number;
}

/** A signed-in player who acts through the API. Pass `client` to any generated function. */
export class ApiPlayer {
  readonly client: Client;

  constructor(
    private readonly server: TestServer,
    readonly token: string,
    readonly user: Profile,
  ) {
    this.client = createClient({ baseURL: server.url, auth: token, throwOnError: true });
  }

  async findClub(clubName = 'Yarkon Padel'): Promise<Club> {
    const { data } = await listClubs({ client: this.client });
    const club = data.items.find(({ name }) => name === clubName);
    if (!club) throw new Error(`The sample data has no club named ${clubName}`);
    return club;
  }

  /** Returns a free 90-minute slot. */
  async findFreeSlot({
    clubName,
    date = '2027-01-12',
    priceAgorot = 25_000,
  }: SlotCriteria = {}): Promise<Slot> {
    const { id } = await this.findClub(clubName);
    const { data } = await listClubSlots({ client: this.client, path: { id }, query: { date } });
    const slot = data.items.find(
      (item) =>
        item.state === 'free' && item.durationMin === 90 && item.priceAgorot === priceAgorot,
    );
    if (!slot) throw new Error(`No free slot on ${date} costs ${priceAgorot} agorot`);
    return slot;
  }

  async createBooking(
    slot: Slot,
    invitees: ApiPlayer[] = [],
    overrides: Partial<BookingRequest> = {},
  ): Promise<Booking> {
    const body: BookingRequest = {
      slotId: slot.id,
      playerCount: 4,
      visibility: 'private',
      invitees: invitees.map(({ user }) => ({ userId: user.id })),
      expectedPriceAgorot: slot.priceAgorot,
      ...overrides,
    };
    return (await createBooking({ client: this.client, body })).data;
  }

  async getBooking(id: string): Promise<Booking> {
    return (await getBooking({ client: this.client, path: { id } })).data;
  }

  async applyChange(bookingId: string, change: ChangeQuoteRequest['change']): Promise<void> {
    const options = { client: this.client, path: { id: bookingId } };
    const { data: quote } = await quoteBookingChange({ ...options, body: { change } });
    await applyBookingChange({ ...options, body: { change, quoteId: quote.quoteId } });
  }

  async payWithCardForm(body: PaymentRequest): Promise<Payment> {
    const { data: payment } = await createPayment({ client: this.client, body });
    await this.server.submitCardForm(String(payment.cardFormUrl));
    return payment;
  }

  async payShare(bookingId: string, overrides: Partial<PaymentRequest> = {}): Promise<Payment> {
    const { shares } = await this.getBooking(bookingId);
    const share = shares.find(({ userId }) => userId === this.user.id);
    if (!share) throw new Error(`User ${this.user.id} has no seat in booking ${bookingId}`);
    return this.payWithCardForm({
      shareId: share.id,
      expectedAmountAgorot: share.dueAgorot,
      ...overrides,
    });
  }
}
