import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getToday } from '../../utils/dates';
import { Button, FilterBar, icons, QueryList, SearchField } from '../ui';
import { DayHeader, DayOccurrences } from './AgendaDay';
import { EventSearchResults } from './EventSearchResults';
import { MonthSwitcher } from './MonthSwitcher';
import type { CalendarViewProps } from './MonthView';
import { hasOccurrences, useCalendarDays } from './useCalendarDays';

/** The month as a list of days, or the events that match a search. */
export function AgendaView(props: CalendarViewProps) {
  const { t } = useTranslation();
  const [search, setSearch] = useState<string>();
  return (
    <>
      <FilterBar
        search={
          <SearchField placeholder={t('events.search')} onSearch={setSearch} />
        }
      />
      {search ? (
        <EventSearchResults search={search} />
      ) : (
        <MonthAgenda {...props} />
      )}
    </>
  );
}

function MonthAgenda({ addAction, ...selection }: CalendarViewProps) {
  const { t } = useTranslation();
  const { days, buildListQuery } = useCalendarDays(selection.date);
  const [showsEarlierDays, setShowsEarlierDays] = useState(false);
  const today = getToday();
  const startsToday = !showsEarlierDays && days.some(day => day.date === today);
  const remainingDays = days.filter(day => !startsToday || day.date >= today);
  const listedDays = remainingDays.some(hasOccurrences)
    ? remainingDays.filter(
        day => hasOccurrences(day) || day.holidayNames.length > 0,
      )
    : [];
  const hasHiddenDays =
    startsToday && days.some(day => day.date < today && hasOccurrences(day));

  return (
    <>
      <MonthSwitcher {...selection} />
      <QueryList
        // Each month starts at the top.
        key={selection.date}
        query={buildListQuery(listedDays)}
        getKey={day => day.date}
        renderItem={day => (
          <>
            <DayHeader day={day} />
            <DayOccurrences day={day} />
          </>
        )}
        empty={{
          icon: icons.CalendarDays,
          title: t('events.emptyMonth'),
          message: t('events.emptyHint'),
          action: addAction,
        }}
        header={
          hasHiddenDays ? (
            <Button
              variant="link"
              icon={icons.ChevronUp}
              label={t('events.showEarlierDays')}
              onPress={() => setShowsEarlierDays(true)}
            />
          ) : undefined
        }
      />
    </>
  );
}
