export const payment = {
  title: 'Payment',
  pay: 'Pay {{amount}}',
  payWith: 'Pay with',
  chargedTo: 'Charges {{card}} now',
  newCard: 'New card',
  newCardHint: 'Opens a secure card form',
  saveCard: 'Save this card for next time',
  saveCardHint: 'Reva never sees your card number',
  cardExpires: 'Expires {{date}}',
  cardExpired: 'Expired {{date}}',
  reopenForm: 'Open the card form again',
  chooseAnotherCard: 'Choose another card',
  browserFailed: 'We couldn’t open the card form. Please try again.',
  viewGame: 'View the game',
  findGame: 'Find a game',
  purpose: {
    share: 'Your share',
    topUp: 'Your top-up',
    repayment: 'Your share',
    cover: 'Cover the rest',
  },
  explanation: {
    topUp: {
      title: 'Your share has gone up',
      message: 'The price is now split between fewer players. You pay only the difference.',
    },
    repayment: {
      title: 'Your share was covered',
      message: 'The court is already paid for. Your payment goes back to whoever covered you.',
    },
    cover: {
      title: 'This confirms the court now',
      message:
        'You get each share back when its player pays. You bear any share that is never paid.',
    },
  },
  claim: {
    title: 'Your seat is held for {{duration}}',
    message: 'Pay by then, or it opens to other players.',
  },
  breakdown: {
    court: 'Court, {{duration}}',
    split: 'Split between',
    players_one: '1 player',
    players_other: '{{count}} players',
    paid: 'Already paid',
    total: 'You pay',
  },
  status: {
    awaiting_form: {
      title: 'Waiting for your payment',
      message: 'Pay {{amount}} in the secure card form. This screen updates by itself.',
    },
    charging: {
      title: 'Payment pending',
      message:
        'Your bank hasn’t confirmed {{amount}} yet. There is no need to pay again: this screen updates by itself.',
    },
    declined: {
      title: 'Payment declined',
      message: 'You were not charged, and nothing else has changed. Try again or use another card.',
    },
    not_completed: {
      title: 'Payment not completed',
      message: 'We didn’t receive {{amount}}. You can try again.',
    },
  },
  successTitle: 'Payment complete',
  success: {
    pending: 'We hold the court until {{deadline}}. It’s confirmed once everyone has paid.',
    confirmed: 'The court is fully paid and your game is confirmed.',
    settled: 'Your share is settled. Thank you!',
  },
  returnedTitle: 'We’re refunding this payment',
  returnedMessage:
    '{{amount}} was no longer owed when your payment arrived, so it is going back to your card.',
  pushReason: 'Hear about changes and refunds, and get a reminder before you play.',
  details: { amount: 'Amount', card: 'Card', date: 'Date', reference: 'Reference' },
  unavailable: {
    nothingDue: { title: 'Nothing left to pay', message: 'You’re all settled for this game.' },
    closed: {
      title: 'This booking has ended',
      message: 'It was cancelled or its hold ended, so there is nothing to pay.',
    },
    seatLost: {
      title: 'Your seat is no longer held',
      message: 'There is nothing to pay. If the game still has room, you can join it again.',
    },
  },
};
