import type { CalendarDate, YearMonth } from '@homnay/contracts';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row, Text, Touchable, type Action } from '../primitives';
import { radii, spacing } from '../tokens';
import { useTheme } from '../useTheme';
import { buildMonthWeeks, REFERENCE_WEEK } from './monthWeeks';

const MAX_DOT_COUNT = 3;
/** Seven columns leave no width for larger text. */
const MAX_FONT_SCALE = 1.3;

interface MonthGridProps {
  month: YearMonth;
  today: CalendarDate;
  selectedDate: CalendarDate;
  /** Returns the short name of the weekday of `date`. */
  getWeekdayLabel: (date: CalendarDate) => string;
  /** Returns the accessible name of a day, which should state what its dots mean. */
  getDayLabel: (date: CalendarDate) => string;
  getDotCount?: (date: CalendarDate) => number;
  onSelect: (date: CalendarDate) => void;
}

interface DayCellProps extends Action {
  date: CalendarDate;
  dotCount: number;
  isToday: boolean;
  isSelected: boolean;
}

export function MonthGrid({
  month,
  today,
  selectedDate,
  getWeekdayLabel,
  getDayLabel,
  getDotCount,
  onSelect,
}: MonthGridProps): ReactElement {
  return (
    <View style={styles.grid}>
      <Row aria-hidden>
        {REFERENCE_WEEK.map(date => (
          <Text
            key={date}
            variant="caption"
            tone="muted"
            align="center"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={styles.weekday}
          >
            {getWeekdayLabel(date)}
          </Text>
        ))}
      </Row>
      {buildMonthWeeks(month).map((week, weekIndex) => (
        <Row key={weekIndex}>
          {week.map((date, columnIndex) =>
            date ? (
              <DayCell
                key={date}
                date={date}
                label={getDayLabel(date)}
                dotCount={getDotCount?.(date) ?? 0}
                isToday={date === today}
                isSelected={date === selectedDate}
                onPress={() => onSelect(date)}
              />
            ) : (
              <View key={columnIndex} style={styles.cell} />
            )
          )}
        </Row>
      ))}
    </View>
  );
}

function DayCell({
  date,
  label,
  dotCount,
  isToday,
  isSelected,
  onPress,
}: DayCellProps): ReactElement {
  const { colors } = useTheme();
  const dayStyle = {
    backgroundColor: isSelected ? colors.accent : 'transparent',
    borderColor: isToday ? colors.accent : 'transparent',
  };
  const dotStyle = { backgroundColor: isSelected ? colors.onAccent : colors.accent };
  return (
    <Touchable
      aria-label={label}
      aria-current={isToday ? 'date' : undefined}
      selected={isSelected}
      onPress={onPress}
      style={styles.cell}
    >
      <View style={[styles.day, dayStyle]}>
        <Text
          tone={isSelected ? 'onAccent' : 'text'}
          weight={isToday || isSelected ? 'bold' : 'regular'}
          tabular
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {Number(date.slice(-2))}
        </Text>
        <Row style={styles.dots}>
          {Array.from({ length: Math.min(dotCount, MAX_DOT_COUNT) }, (_, dotIndex) => (
            <View key={dotIndex} style={[styles.dot, dotStyle]} />
          ))}
        </Row>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // Extends into the screen's padding so that seven 44 pt targets fit a width of 320 pt.
  grid: { marginHorizontal: -spacing.md },
  weekday: { flex: 1, paddingBottom: spacing.xs },
  cell: { alignItems: 'center', flex: 1, justifyContent: 'center', minWidth: 0 },
  day: {
    alignItems: 'center',
    borderRadius: radii.control,
    borderWidth: 1,
    height: 40,
    justifyContent: 'center',
    width: 38,
  },
  dots: { bottom: 3, gap: 2, position: 'absolute' },
  dot: { borderRadius: radii.full, height: 4, width: 4 },
});
