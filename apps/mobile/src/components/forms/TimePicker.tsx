import { set } from "date-fns/set";
import { range } from "es-toolkit";
import { useRef } from "react";
import type { ReactNode } from "react";
import { View } from "react-native";
import { ScrollView } from "react-native-gesture-handler";
import { Space } from "../../constants";
import { t } from "../../i18n";
import { formatTime } from "../../lib/Format";
import { Chip } from "./Chip";

/** Each half hour at which a roofer calls, in minutes after midnight. */
const SLOTS = range(6 * 60, 21 * 60 + 1, 30);

export function atMinute(day: Date, minute: number): Date {
  const hours = Math.floor(minute / 60);
  return set(day, { hours, minutes: minute % 60, seconds: 0, milliseconds: 0 });
}

type TimePickerProps = { time: Date; onChange(time: Date): void };

export function TimePicker({ time, onChange }: TimePickerProps): ReactNode {
  const strip = useRef<ScrollView>(null);
  return (
    <ScrollView
      ref={strip}
      horizontal
      role="radiogroup"
      aria-label={t("common.date.time")}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={{ gap: Space.s }}
    >
      {SLOTS.map((minute) => {
        const slot = atMinute(time, minute);
        const selected = slot.getTime() === time.getTime();
        return (
          // A new key lays the chosen slot out again, which brings it into view.
          <View
            key={`${minute} ${selected}`}
            onLayout={({ nativeEvent: { layout } }) =>
              selected &&
              strip.current?.scrollTo({ x: layout.x - layout.width })
            }
          >
            <Chip
              label={formatTime(slot)}
              selected={selected}
              onPress={() => onChange(slot)}
            />
          </View>
        );
      })}
    </ScrollView>
  );
}
