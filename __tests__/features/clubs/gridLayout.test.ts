import { buildGridLayout, findInitialRowIndex } from '@/features/clubs/grid/gridLayout';

import { buildGridSlot, SECOND_COURT } from '../../../dev/fakeServer/fixtures/clubs';
import { COURT } from '../../../dev/fakeServer/fixtures/core';

const CLOCK_TIMES = ['18:00', '18:30', '19:00', '19:30', '20:00', '20:30', '21:00'];

function buildLayout(states, currentTime = '08:00') {
  const slots = states.map((state, index) => buildGridSlot(COURT, CLOCK_TIMES[index], { state }));
  return buildGridLayout(slots, [COURT], Date.parse(`2027-01-12T${currentTime}:00+02:00`));
}

function listCells(layout) {
  return layout.columns[0].cells.map(({ state, rowCount }) => `${state} × ${rowCount}`);
}

test('consecutive taken slots form one cell, and free slots do not', () => {
  const layout = buildLayout(['booked', 'booked', 'free', 'free']);

  expect(listCells(layout)).toEqual(['booked × 2', 'free × 1', 'free × 1']);
});

test('a cell spans at most six rows', () => {
  const layout = buildLayout(Array(7).fill('booked'));

  expect(listCells(layout)).toEqual(['booked × 6', 'booked × 1']);
});

test('a slot counts as started from its start time', () => {
  const layout = buildLayout(['free', 'held', 'held'], '18:30');

  expect(listCells(layout)).toEqual(['started × 2', 'held × 1']);
});

test('a time that the court does not offer splits a cell', () => {
  const slots = [
    buildGridSlot(COURT, '18:00', { state: 'booked' }),
    buildGridSlot(SECOND_COURT, '18:30'),
    buildGridSlot(COURT, '19:00', { state: 'booked' }),
  ];

  const layout = buildGridLayout(slots, [COURT, SECOND_COURT], 0);

  expect(listCells(layout)).toEqual(['booked × 1', 'booked × 1']);
});

test('the initial row is the next free time', () => {
  expect(findInitialRowIndex(buildLayout(['free', 'booked', 'free'], '18:10'), 0)).toBe(2);
});

test('the initial row is within the searched time window', () => {
  expect(findInitialRowIndex(buildLayout(['free', 'free', 'free']), 19 * 60)).toBe(2);
});

test('the initial row of a full day is the first that has not started', () => {
  expect(findInitialRowIndex(buildLayout(['booked', 'booked'], '18:10'), 0)).toBe(1);
});
