import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AgendaView } from '../../components/events/AgendaView';
import { MonthView } from '../../components/events/MonthView';
import { IconButton, icons, Screen } from '../../components/ui';
import { usePreference } from '../../session/PreferencesProvider';
import { getToday } from '../../utils/dates';

export function EventsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [view, setView] = usePreference('eventsView', ['month', 'list']);
  const [chosenDate, setChosenDate] = useState<string>();
  const date = chosenDate ?? getToday();
  const isMonth = view === 'month';
  const CalendarView = isMonth ? MonthView : AgendaView;
  const addAction = {
    label: t('events.add'),
    onPress: () => navigation.navigate('EventForm', { date }),
  };

  return (
    <Screen
      title={t('events.title')}
      leading="menu"
      fill="surface"
      actions={
        <>
          <IconButton
            icon={isMonth ? icons.List : icons.CalendarDays}
            label={t(isMonth ? 'events.listView' : 'events.monthView')}
            onPress={() => setView(isMonth ? 'list' : 'month')}
          />
          <IconButton
            icon={icons.Plus}
            variant="primary"
            requiresOnline
            {...addAction}
          />
        </>
      }
    >
      <CalendarView
        date={date}
        onChange={setChosenDate}
        addAction={addAction}
      />
    </Screen>
  );
}
