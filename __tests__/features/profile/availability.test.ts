import { addBlock, buildMask, getCoverage, subtractBlock } from '@/features/profile/availability';

const SUNDAY = 0;
const TUESDAY = 2;
const WEDNESDAY = 3;
const SATURDAY = 6;

function buildBlock(weekday, startHour, endHour) {
  return { weekday, startMin: startHour * 60, endMin: endHour * 60 };
}

test('addBlock merges overlapping blocks', () => {
  expect(addBlock([buildBlock(TUESDAY, 17, 21)], buildBlock(TUESDAY, 20, 23))).toEqual([
    buildBlock(TUESDAY, 17, 23),
  ]);
});

test('addBlock merges Saturday night with Sunday morning', () => {
  expect(addBlock([buildBlock(SATURDAY, 22, 1)], buildBlock(SUNDAY, 0, 2))).toEqual([
    buildBlock(SATURDAY, 22, 26),
  ]);
});

test('addBlock splits a run that exceeds 24 hours', () => {
  expect(addBlock([buildBlock(TUESDAY, 6, 30)], buildBlock(WEDNESDAY, 6, 12))).toEqual([
    buildBlock(TUESDAY, 6, 30),
    buildBlock(WEDNESDAY, 6, 12),
  ]);
});

test('subtractBlock keeps the hours on both sides', () => {
  expect(subtractBlock([buildBlock(TUESDAY, 6, 23)], buildBlock(TUESDAY, 12, 17))).toEqual([
    buildBlock(TUESDAY, 6, 12),
    buildBlock(TUESDAY, 17, 23),
  ]);
});

test.each([
  ['full', buildBlock(TUESDAY, 16, 25)],
  ['partial', buildBlock(TUESDAY, 20, 22)],
  ['none', buildBlock(TUESDAY, 12, 17)],
])('getCoverage reports %s coverage of an evening', (expected, block) => {
  expect(getCoverage(buildMask([block]), buildBlock(TUESDAY, 17, 23))).toBe(expected);
});
