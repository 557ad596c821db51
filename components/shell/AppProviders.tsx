import { useCalendars, useLocales, Weekday } from 'expo-localization';
import { type PropsWithChildren, useMemo } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { SheetHost } from '@/components/ui/SheetHost';
import { ToastHost } from '@/components/ui/ToastHost';
import { createDateFormatters } from '@/src/domain/dateFormatters';
import { DateFormattersContext } from '@/src/hooks/useDateFormatters';

import { AppearanceProvider } from './AppearanceProvider';

export function AppProviders({ children }: PropsWithChildren) {
  const [{ languageTag }] = useLocales();
  const [{ uses24hourClock, firstWeekday }] = useCalendars();
  const dateFormatters = useMemo(
    () =>
      createDateFormatters({
        locale: languageTag,
        uses24HourClock: uses24hourClock,
        firstWeekday: (firstWeekday ?? Weekday.MONDAY) - Weekday.SUNDAY,
      }),
    [languageTag, uses24hourClock, firstWeekday],
  );

  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <AppearanceProvider>
          <DateFormattersContext value={dateFormatters}>
            <ToastHost>
              <SheetHost>{children}</SheetHost>
            </ToastHost>
          </DateFormattersContext>
        </AppearanceProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
