export const clips = {
  title: 'My moves',
  clipCount_one: '1 clip',
  clipCount_other: '{{count}} clips',
  play: 'Play the clip from {{time}}',
  emptyTitle: 'No recordings yet',
  emptyMessage: 'Play at a club with the Replay badge, and your best points will appear here.',
  emptyGameMessage: 'Clips appear here after the game, for players whose share is paid.',
  findClub: 'Find a club',
  allClips: 'See all my moves',
  playbackFailed: 'This clip didn’t load. It may still be processing.',
  shareFailed: 'We couldn’t prepare the clip for sharing. Please try again.',
  share: 'Share clip',
  errors: {
    unsupported_file_type: 'That type of file isn’t supported.',
    replay_disabled: 'This club has no replay system.',
  },
};
