import { createEntry, createSession, TODAY } from '@/dev/storage/recordFactories';

import { computeLucidRate, computeMeanDreamingMinutes, selectRanges } from './trends';

function selectWeek({ sessions = [], entries = [] }) {
  return selectRanges(
    { sessions: sessions.map(createSession), entries: entries.map(createEntry) },
    TODAY,
    7,
  );
}

test('a 7-day range starts six days before today, and the previous range seven days before that', () => {
  const { current, previous } = selectWeek({
    entries: ['2026-12-25', '2026-12-26', '2027-01-01', '2027-01-02'].map((date) => ({ date })),
  });

  expect(current.map(({ date }) => date)).toEqual(['2027-01-02']);
  expect(previous.map(({ date }) => date)).toEqual(['2026-12-26', '2027-01-01']);
});

test('a range includes dates after today', () => {
  expect(selectWeek({ entries: [{ date: '2027-01-09' }] }).current).toHaveLength(1);
});

test('sessions and entries of one date are one night', () => {
  expect(selectWeek({ sessions: [{}, {}], entries: [{}] }).current).toHaveLength(1);
});

test('the lucid rate counts dates with entries, not entries or sessions', () => {
  const { current } = selectWeek({
    sessions: [{ date: '2027-01-05' }],
    entries: [{ lucid: true }, { lucid: true }, {}, { date: '2027-01-07' }],
  });

  expect(computeLucidRate(current)).toEqual({ value: 0.5, lucidNightCount: 1, nightCount: 2 });
});

test('the lucid rate of a range with no entries is null', () => {
  expect(computeLucidRate(selectWeek({ sessions: [{}] }).current).value).toBeNull();
});

test('the dreaming minutes of two sessions on one date are added', () => {
  const { current } = selectWeek({ sessions: [{ remMinutes: 30 }, { remMinutes: 50 }] });

  expect(computeMeanDreamingMinutes(current)).toEqual({ value: 80, nightCount: 1 });
});

test('the dreaming average includes sleep without dreams and excludes dates without sleep', () => {
  const { current } = selectWeek({
    sessions: [
      { remMinutes: 90 },
      { date: '2027-01-07', remMinutes: 0 },
      { date: '2027-01-06', remMinutes: 0, sleepMinutes: 0 },
    ],
    entries: [{ date: '2027-01-05' }],
  });

  expect(computeMeanDreamingMinutes(current)).toEqual({ value: 45, nightCount: 2 });
});
