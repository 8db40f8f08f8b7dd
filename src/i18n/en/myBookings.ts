export const myBookings = {
  title: 'My bookings',
  scope: { upcoming: 'Upcoming', past: 'Past' },
  withPlayers: 'With {{names}}',
  noOtherPlayers: 'No other players',
  paidCount: '{{paid}} of {{total}} paid',
  invited: 'Invited',
  emptyTitle: 'Book your first court',
  noUpcomingTitle: 'No games coming up',
  emptyMessage: 'Pick a club and a time, invite your friends, and pay only your own share.',
  noPastTitle: 'No past games yet',
  noPastMessage: 'Your games appear here once they are over.',
  book: 'Book a court',
};
