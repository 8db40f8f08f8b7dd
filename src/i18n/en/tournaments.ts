export const tournaments = {
  errors: {
    not_registered: 'Please register for the tournament first.',
    partner_unavailable: 'That player can’t be your partner. Please choose someone else.',
    match_not_ready: 'This match hasn’t started yet.',
    match_decided: 'This match already has a score.',
    next_match_decided: 'The next match has been played, so this score can no longer change.',
  },
};
