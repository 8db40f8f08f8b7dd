export const tournaments = {
  rounds: {
    final: 'Final',
    semiFinals: 'Semi-finals',
    quarterFinals: 'Quarter-finals',
    roundOf: 'Round of {{pairCount}}',
  },
  nameSeparator: ', ',
  bye: 'Bye',
  undecided: 'To be decided',
  seed: 'Seed {{seed}}',
  champions: '{{names}} are the champions',
  enterScore: 'Enter the score',
  nextMatch: 'Your next match is against {{names}}',
  beforeDraw: {
    title: 'The draw is still to come',
    message:
      'The bracket appears {{deadline}}. Pairs are seeded by level, and byes go to the top seeds.',
  },
  /** What a screen reader says for a match of the bracket. */
  match: {
    bye: '{{pair}} advance with a bye',
    unplayed: '{{first}} against {{second}}',
    played: '{{winner}} beat {{loser}} {{score}}',
  },
  partner: {
    none: { title: 'Choose your partner', hint: 'Otherwise we pair you by level at the draw' },
    waiting: { title: 'Waiting for {{name}}', hint: 'You are a pair once they choose you too' },
    paired: { title: 'You play with {{name}}', hint: 'You can change this until the draw' },
    request: '{{name}} wants to be your partner',
    accept: 'Accept',
    sheetTitle: 'Your partner',
    explanation: 'Two registered players who choose each other play as a pair.',
    byLevel: 'Pair me by level',
    byLevelHint: 'With an odd number of players, the last unpaired one to register is refunded',
    choseYou: 'Chose you',
  },
  errors: {
    not_registered: 'Please register for the tournament first.',
    partner_unavailable: 'That player can’t be your partner. Please choose someone else.',
    match_not_ready: 'This match hasn’t started yet.',
    match_decided: 'This match already has a score.',
    next_match_decided: 'The next match has been played, so this score can no longer change.',
  },
};
