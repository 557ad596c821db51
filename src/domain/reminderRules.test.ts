import {
  ALL_WEEKDAYS,
  createReminderFormSchema,
  findSlotLimitError,
  listNotificationSlots,
} from './reminderRules';

function createReminder(overrides = {}) {
  return {
    id: 'reminder',
    time: '12:00',
    weekdays: ALL_WEEKDAYS,
    label: '',
    enabled: true,
    ...overrides,
  };
}

function createDailyReminders(count) {
  return Array.from({ length: count }, (_, index) => createReminder({ id: String(index) }));
}

test.each([
  ['an every-day reminder takes one slot', {}, [null]],
  ['any other reminder takes one slot per weekday', { weekdays: [0, 6] }, [0, 6]],
  ['a disabled reminder takes no slot', { enabled: false }, []],
])('%s', (_, overrides, expected) => {
  expect(listNotificationSlots([createReminder(overrides)]).map(({ weekday }) => weekday)).toEqual(
    expected,
  );
});

test('a 64th slot is accepted', () => {
  expect(findSlotLimitError(createReminder(), createDailyReminders(63))).toBeNull();
});

test('a 65th slot is refused with the reason', () => {
  const { error } = createReminderFormSchema(createDailyReminders(64)).safeParse(createReminder());

  expect(error.issues[0].message).toContain('keeps 64 reminder slots, and this would make 65');
});

test('an edited reminder does not count against itself', () => {
  expect(findSlotLimitError(createReminder({ id: '0' }), createDailyReminders(64))).toBeNull();
});

test('a reminder needs a weekday', () => {
  const { error } = createReminderFormSchema([]).safeParse(createReminder({ weekdays: [] }));

  expect(error.issues[0].message).toBe('Choose at least one day.');
});
