import type { DateFormatters } from '@/src/domain/dateFormatters';

import { createRequiredContext } from './createRequiredContext';

export const [DateFormattersContext, useDateFormatters] =
  createRequiredContext<DateFormatters>('DateFormattersContext');
