export const rebooking = {
  bookAgain: 'Book again',
  playAgain: 'Play again',
  timeTaken: 'That time isn’t free',
  nearestTimes: '{{club}} has no free court for {{time}}. These are the nearest free times.',
  noNearbyTimes: '{{club}} has no free court for {{time}}, or close to it.',
  courtPrice: '{{price}} for the court',
  allTimes: 'See all times',
};
