import { useState } from 'react';

import { getLocalTimeZone } from '@/src/domain/calendar';
import { resolveNightSchedule } from '@/src/domain/nightSchedule';
import { DEFAULT_WAKE_TIME, findPlanError, suggestWbtbAt } from '@/src/domain/planRules';
import { getTimeOfDay } from '@/src/domain/time';
import type { PlanInput } from '@/src/store/types';

import { useAppState } from './useAppStore';
import { useCurrentMinute } from './useClock';
import { useDateFormatters } from './useDateFormatters';

/** Starts from the last plan's times and the cue in Settings, and validates against the current minute. */
export function usePlanForm() {
  const lastPlan = useAppState((state) => state.plan);
  const { rhythm, strength, soundsOn } = useAppState((state) => state.settings);
  const { formatTime } = useDateFormatters();
  const startAt = useCurrentMinute();
  const [values, setValues] = useState<PlanInput>({
    wakeTime: lastPlan?.wakeTime ?? DEFAULT_WAKE_TIME,
    wakeAlarmEnabled: lastPlan?.wakeAlarmEnabled ?? false,
    wbtbEnabled: lastPlan?.wbtbEnabled ?? false,
    wbtbTime: lastPlan?.wbtbTime ?? null,
    rhythm,
    strength,
    soundsOn,
  });

  const timeZone = getLocalTimeZone(startAt);
  const schedule = resolveNightSchedule(values, startAt, timeZone);
  const suggestedWbtbAt = suggestWbtbAt(startAt, schedule);

  return {
    values,
    startAt,
    timeZone,
    schedule,
    suggestedWbtbTime: suggestedWbtbAt === null ? null : getTimeOfDay(suggestedWbtbAt, timeZone),
    error: findPlanError(values, schedule, (at) => formatTime(at, timeZone)),
    updateValues: (changes: Partial<PlanInput>) =>
      setValues((current) => ({ ...current, ...changes })),
  };
}

export type PlanForm = ReturnType<typeof usePlanForm>;
