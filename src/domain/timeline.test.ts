import { getTimeOfDay } from './time';
import { downsampleHeartRate, groupStageRuns, listHourTicks } from './timeline';

function listTickTimes(start, end, utcOffsetMin, maxCount) {
  const timeZone = { utcOffsetMin, nextTransition: null };
  return listHourTicks(
    { startAt: Date.parse(start), endAt: Date.parse(end), timeZone },
    maxCount,
  ).map((at) => getTimeOfDay(at, timeZone));
}

test('a gap separates two runs of one stage', () => {
  expect(groupStageRuns(['rem', 'rem', null, 'rem'].map((stage) => ({ stage })))).toEqual([
    { stage: 'rem', startIndex: 0, endIndex: 2 },
    { stage: null, startIndex: 2, endIndex: 3 },
    { stage: 'rem', startIndex: 3, endIndex: 4 },
  ]);
});

test.each([
  ['empty', [], []],
  ['single', [60], [60, 60]],
  ['gapped', [60, 62, null, null, null, null, 70, 72], [61, null, 71]],
])('a heart-rate series that is %s is downsampled', (_, readings, expected) => {
  expect(
    downsampleHeartRate(
      readings.map((hrBpm) => ({ hrBpm })),
      2,
    ).map(({ bpm }) => bpm),
  ).toEqual(expected);
});

test('hour ticks fall on local whole hours in a zone with a 45-minute offset', () => {
  expect(listTickTimes('2027-01-11T23:10+05:45', '2027-01-12T02:20+05:45', 345, 6)).toEqual([
    '00:00',
    '01:00',
    '02:00',
  ]);
});

test('hour ticks are thinned evenly to the maximum count', () => {
  expect(listTickTimes('2027-01-11T22:30Z', '2027-01-12T12:30Z', 0, 4)).toEqual([
    '23:00',
    '03:00',
    '07:00',
    '11:00',
  ]);
});
