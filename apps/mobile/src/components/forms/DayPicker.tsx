import { addMonths } from "date-fns/addMonths";
import { parseISO } from "date-fns/parseISO";
import { setDay } from "date-fns/setDay";
import { range } from "es-toolkit";
import { useState } from "react";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Calendar } from "react-native-calendars";
import type { DateData } from "react-native-calendars";
import { BAR_TEXT_GROWTH, Space } from "../../constants";
import { usePalette, useServices } from "../../hooks";
import { t } from "../../i18n";
import { formatAs, localDay } from "../../lib/Format";
import { Panel } from "../layout/Panel";
import { Row } from "../layout/Stack";
import { Text } from "../layout/Text";
import { Touchable } from "../layout/Touchable";
import { IconButton } from "./IconButton";

type DayProps = {
  date?: DateData;
  state?: string;
  marking?: { selected?: boolean };
  onPress?(date?: DateData): void;
};

function Day({ date, state, marking, onPress }: DayProps): ReactNode {
  const palette = usePalette();
  if (!date) return null;
  const isOff = state === "disabled";
  const colour = isOff ? "outline" : state === "today" ? "chalk" : "ink";
  return (
    <Touchable
      aria-label={formatAs(parseISO(date.dateString), "EEEE, PP")}
      accessibilityState={{ selected: marking?.selected }}
      disabled={isOff}
      onPress={() => onPress?.(date)}
      style={[
        styles.day,
        marking?.selected && { backgroundColor: palette.chalk },
      ]}
    >
      <Text
        maxFontSizeMultiplier={BAR_TEXT_GROWTH}
        variant="strong"
        colour={marking?.selected ? "onChalk" : colour}
      >
        {date.day}
      </Text>
    </Touchable>
  );
}

/** The picker draws its own, in the app's language and with larger targets. */
function NoHeader(): ReactNode {
  return null;
}

/** Days are `yyyy-MM-dd`. */
type DayPickerProps = {
  day: string | null;
  earliest?: string;
  latest?: string;
  onChange(day: string): void;
};

export function DayPicker(props: DayPickerProps): ReactNode {
  const { day, earliest, latest, onChange } = props;
  const { now } = useServices();
  const [month, setMonth] = useState(() => (day ? parseISO(day) : now()));
  return (
    <Panel style={styles.panel}>
      <Row>
        <IconButton
          icon="chevron-left"
          label={t("common.date.previousMonth")}
          onPress={() => setMonth(addMonths(month, -1))}
        />
        <Text fill centred variant="heading">
          {formatAs(month, "LLLL yyyy")}
        </Text>
        <IconButton
          icon="chevron-right"
          label={t("common.date.nextMonth")}
          onPress={() => setMonth(addMonths(month, 1))}
        />
      </Row>
      <Row aria-hidden style={styles.weekdays}>
        {range(7).map((weekday) => (
          <Text key={weekday} fill centred variant="caption" colour="muted">
            {formatAs(setDay(month, weekday), "EEEEE")}
          </Text>
        ))}
      </Row>
      <Calendar
        hideExtraDays
        initialDate={localDay(month)}
        minDate={earliest}
        maxDate={latest}
        markedDates={day ? { [day]: { selected: true } } : {}}
        customHeader={NoHeader}
        dayComponent={Day}
        onDayPress={({ dateString }) => onChange(dateString)}
        theme={{ calendarBackground: "transparent", weekVerticalMargin: 0 }}
        style={styles.calendar}
      />
    </Panel>
  );
}

const styles = StyleSheet.create({
  // Seven days of 48 need a little of the margins on a 360-wide phone.
  panel: { padding: 0, gap: 0, marginHorizontal: -Space.s },
  weekdays: { gap: 0 },
  calendar: { paddingLeft: 0, paddingRight: 0 },
  day: { alignItems: "center", justifyContent: "center", borderRadius: 6 },
});
