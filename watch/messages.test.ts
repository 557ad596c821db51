import { createNight } from '@/dev/storage/recordFactories';

import { decodeWatchMessage, encodeMessage } from './messages';

const night = createNight('installation', 'night');

function decodeNight(fields) {
  return decodeWatchMessage(encodeMessage({ type: 'night', night: { ...night, ...fields } }));
}

test('a valid night is decoded unchanged', () => {
  expect(decodeNight({})).toEqual({ ok: true, message: { type: 'night', night } });
});

test.each([{ startAt: 1e16 }, { timeZone: { utcOffsetMin: 1e12, nextTransition: null } }])(
  'a night with %j is refused',
  (fields) => {
    expect(decodeNight({ session: { ...night.session, ...fields } }).ok).toBe(false);
  },
);

test('a night with thousands of invalid cues is refused with a short error', () => {
  expect(decodeNight({ cues: Array(10_000).fill({}) })).toEqual({
    ok: false,
    error: 'body.message does not match its schema',
  });
});
