import type { ReactNode } from "react";
import { t } from "../../i18n";
import { PIN_MARKS } from "../../lib/map/Marks";
import { markName } from "../../lib/pins/Wording";
import { StatusMark } from "../../map";
import {
  NO_FILTERS,
  filterPins,
  filterWeather,
  useFilters,
} from "../../stores/Filters";
import { Button, ButtonRow, Choice, MultiChoice, SwitchRow } from "../forms";
import { Section, Sheet } from "../layout";
import { DateFilter } from "./DateFilter";

const HAZARDS = ["all", "hail", "wind"] as const;
const SCORES = [0, 20, 40, 60, 80];

type FilterSheetProps = { onClose(): void };

/** Each choice takes effect at once. */
export function FilterSheet({ onClose }: FilterSheetProps): ReactNode {
  const { weather, pins } = useFilters();
  return (
    <Sheet title={t("map.filters.title")} onClose={onClose}>
      <Section title={t("map.filters.weather")}>
        <DateFilter />
        <Choice
          label={t("map.filters.hazard")}
          options={HAZARDS.map((value) => ({
            value,
            label: t(`map.filters.hazards.${value}`),
          }))}
          value={weather.hazard}
          onChange={(hazard) => filterWeather({ hazard })}
        />
        <Choice
          label={t("map.filters.score")}
          options={SCORES.map((value) => ({
            value,
            label: value ? `${value}+` : t("map.filters.anyScore"),
          }))}
          value={weather.leastScore}
          onChange={(leastScore) => filterWeather({ leastScore })}
        />
        <SwitchRow
          label={t("map.filters.warnings")}
          hint={t("map.filters.warningsHint")}
          value={weather.warnings}
          onChange={(warnings) => filterWeather({ warnings })}
        />
      </Section>
      <Section title={t("map.filters.pins")}>
        <SwitchRow
          label={t("map.filters.unknocked")}
          value={pins.onlyUnknocked}
          onChange={(onlyUnknocked) => filterPins({ onlyUnknocked })}
        />
        <MultiChoice
          label={t("map.filters.status")}
          options={PIN_MARKS.map((value) => ({
            value,
            label: markName(value),
            leading: <StatusMark mark={value} size={26} />,
          }))}
          values={pins.marks}
          onChange={(marks) => filterPins({ marks })}
        />
      </Section>
      <ButtonRow>
        <Button
          kind="secondary"
          label={t("map.filters.reset")}
          onPress={() => useFilters.setState(NO_FILTERS)}
        />
        <Button label={t("common.done")} onPress={onClose} />
      </ButtonRow>
    </Sheet>
  );
}
