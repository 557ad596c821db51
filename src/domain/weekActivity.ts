import { listDates } from './calendar';
import type { TrainingSession } from './records';
import type { CalendarDate } from './time';
import { type DatedRecords, getRangeStart, groupNightsSince } from './trends';

export interface DayActivity {
  date: CalendarDate;
  hasSession: boolean;
  hasTraining: boolean;
  recall: 'unrecorded' | 'noRecall' | 'dream' | 'lucid';
}

interface ActivityRecords extends DatedRecords {
  trainingSessions: readonly TrainingSession[];
  noRecallDates: ReadonlySet<CalendarDate>;
}

/** Summarises the seven days that end with `today`. */
export function summarizeWeek(records: ActivityRecords, today: CalendarDate): DayActivity[] {
  const startDate = getRangeStart(today, 7);
  const nights = groupNightsSince(records, startDate);
  const trainingSessions = records.trainingSessions.filter(({ date }) => date >= startDate);

  return listDates(startDate, today).map((date) => {
    const { sessions = [], entries = [] } = nights.find((night) => night.date === date) ?? {};
    let recall: DayActivity['recall'] = records.noRecallDates.has(date) ? 'noRecall' : 'unrecorded';
    if (entries.length > 0) recall = entries.some(({ lucid }) => lucid) ? 'lucid' : 'dream';
    return {
      date,
      recall,
      hasSession: sessions.length > 0,
      hasTraining: trainingSessions.some((trainingSession) => trainingSession.date === date),
    };
  });
}
