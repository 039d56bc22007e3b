import { useTranslation } from 'react-i18next';

import { icons, QueryList } from '../ui';
import { DayHeader, DayOccurrences } from './AgendaDay';
import { MonthGrid } from './MonthGrid';
import { MonthSwitcher, type DateSelection } from './MonthSwitcher';
import { hasOccurrences, useCalendarDays } from './useCalendarDays';

export type CalendarViewProps = DateSelection & {
  addAction: { label: string; onPress(): void };
};

/** The month grid above the selected day's occurrences. */
export function MonthView({ addAction, ...selection }: CalendarViewProps) {
  const { t } = useTranslation();
  const { days, buildListQuery } = useCalendarDays(selection.date);
  const selectedDay = days.find(day => day.date === selection.date);

  return (
    <QueryList
      query={buildListQuery(
        selectedDay && hasOccurrences(selectedDay) ? [selectedDay] : [],
      )}
      getKey={day => day.date}
      renderItem={day => <DayOccurrences day={day} />}
      empty={{
        icon: icons.CalendarDays,
        title: t('events.emptyDay'),
        action: addAction,
      }}
      header={
        <>
          <MonthSwitcher {...selection} />
          <MonthGrid days={days} {...selection} />
          {selectedDay && <DayHeader day={selectedDay} />}
        </>
      }
    />
  );
}
