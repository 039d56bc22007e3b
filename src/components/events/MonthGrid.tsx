import { parseISO } from 'date-fns/parseISO';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { eventTypeValues } from '../../api/schema';
import {
  createStyles,
  radius,
  spacing,
  tones,
  TOUCH_TARGET,
  useColors,
  type ColorName,
} from '../../constants/theme';
import { formatDate } from '../../utils/dateFormats';
import { getToday, shiftDate } from '../../utils/dates';
import { getMonthRange } from '../../utils/periods';
import { Text, Touchable } from '../ui';
import { EVENT_TYPE_TONES } from './eventLabels';
import type { DateSelection } from './MonthSwitcher';
import type { CalendarDay } from './useCalendarDays';

const WEEKDAY_INDEXES = [0, 1, 2, 3, 4, 5, 6];
const MAX_FONT_SCALE = 1.3;

type Props = DateSelection & { days: CalendarDay[] };

/** The month of `date` in weeks that start on Sunday. */
export function MonthGrid({ days, date, onChange }: Props) {
  const styles = useStyles();
  const today = getToday();
  const { dateFrom } = getMonthRange(date);
  const leadingCount = parseISO(dateFrom).getDay();
  const weekCount = Math.ceil((leadingCount + days.length) / 7);

  function renderCell(cellIndex: number) {
    const day = days[cellIndex - leadingCount];
    return day ? (
      <DayCell
        key={cellIndex}
        day={day}
        isToday={day.date === today}
        isSelected={day.date === date}
        onPress={() => onChange(day.date)}
      />
    ) : (
      <View key={cellIndex} style={styles.column} />
    );
  }

  return (
    <View style={styles.grid}>
      <View aria-hidden style={styles.week}>
        {WEEKDAY_INDEXES.map(index => (
          <Text
            key={index}
            variant="caption"
            color="textSecondary"
            align="center"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={styles.column}
          >
            {formatDate(shiftDate(dateFrom, index - leadingCount), 'EEEEE')}
          </Text>
        ))}
      </View>
      {Array.from({ length: weekCount }, (_, weekIndex) => (
        <View key={weekIndex} style={styles.week}>
          {WEEKDAY_INDEXES.map(index => renderCell(weekIndex * 7 + index))}
        </View>
      ))}
    </View>
  );
}

type CellProps = {
  day: CalendarDay;
  isToday: boolean;
  isSelected: boolean;
  onPress(): void;
};

function DayCell({ day, isToday, isSelected, onPress }: CellProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const isHoliday = day.holidayNames.length > 0;
  const types = eventTypeValues.filter(type =>
    day.occurrences.some(occurrence => occurrence.type === type),
  );
  const label = [
    formatDate(day.date, 'EEEE d MMMM'),
    isToday && t('common.today'),
    t('events.count', { count: day.occurrences.length }),
    ...day.holidayNames,
  ];

  function getNumberColor(): ColorName {
    if (isSelected) {
      return 'onFill';
    }
    if (isHoliday) {
      return 'warningText';
    }
    return isToday ? 'primaryText' : 'textPrimary';
  }

  return (
    <Touchable
      aria-label={label.filter(Boolean).join(', ')}
      aria-selected={isSelected}
      onPress={onPress}
      style={[styles.column, styles.cell]}
    >
      <View
        style={[
          styles.circle,
          isHoliday && styles.holiday,
          isToday && styles.today,
          isSelected && styles.selected,
        ]}
      >
        <Text
          variant="small"
          weight={isToday || isSelected ? 'bold' : 'medium'}
          color={getNumberColor()}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          isNumeric
        >
          {formatDate(day.date, 'd')}
        </Text>
      </View>
      <View style={styles.dots}>
        {types.map(type => {
          const backgroundColor = colors[tones[EVENT_TYPE_TONES[type]].text];
          return <View key={type} style={[styles.dot, { backgroundColor }]} />;
        })}
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(colors => ({
  grid: { paddingHorizontal: spacing.md, paddingBottom: spacing.sm },
  week: { flexDirection: 'row' },
  column: { flex: 1 },
  cell: {
    minHeight: TOUCH_TARGET,
    alignItems: 'center',
    paddingTop: spacing.xs,
    gap: 2,
  },
  circle: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    // Android otherwise drops the radius when a background is added later.
    overflow: 'hidden',
  },
  holiday: { backgroundColor: colors.warningSurface },
  today: { borderWidth: 1.5, borderColor: colors.primaryText },
  selected: {
    backgroundColor: colors.primaryFill,
    borderColor: colors.primaryFill,
  },
  dots: { flexDirection: 'row', gap: 2 },
  dot: { width: 5, height: 5, borderRadius: radius.pill },
}));
