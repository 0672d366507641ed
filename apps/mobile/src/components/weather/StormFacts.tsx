import type { Storm } from "@hailstep/storms";
import type { ReactNode } from "react";
import { Row, Tag, Text } from "..";
import { useStormDoors } from "../../hooks/weather/useStormDoors";
import type { StormDoors } from "../../hooks/weather/useStormDoors";
import { t } from "../../i18n";
import { formatCount } from "../../lib/Format";

type StormProps = { storm: Storm };

/** Whether ground reports back the radar. Only hail can back hail. */
export function StormTags({ storm }: StormProps): ReactNode {
  const { radarInches, hailReports, windReports } = storm;
  const backing = !radarInches ? "reports" : hailReports ? "backed" : "radar";
  const count = hailReports + (radarInches ? 0 : windReports);
  const tones = { backed: "good", radar: "caution", reports: "muted" } as const;
  return (
    <Row wrap gap="xs">
      <Tag
        tone={tones[backing]}
        label={t(`weather.storms.backing.${backing}`, { count })}
      />
      {storm.isSample && <Tag label={t("weather.sample")} />}
    </Row>
  );
}

function describe(doors: StormDoors): string {
  if (doors.isUnknown) return t("weather.storms.doors.unknown");
  if (doors.pins === 0) return t("weather.storms.doors.none");
  const counts = (["pins", "unknocked", "customers"] as const)
    .map((name) =>
      t(`weather.storms.doors.${name}`, {
        count: doors[name],
        figure: formatCount(doors[name]),
      }),
    )
    .join(" · ");
  return doors.isRough ? t("weather.storms.doors.about", { counts }) : counts;
}

/** How many of the team's pins, unknocked doors and past customers lie under it. */
export function StormDoorCounts({ storm }: StormProps): ReactNode {
  const doors = useStormDoors(storm);
  const look = doors?.pins
    ? ({ variant: "label" } as const)
    : ({ variant: "caption", colour: "muted" } as const);
  return (
    <Text {...look}>
      {doors ? describe(doors) : t("weather.storms.doors.counting")}
    </Text>
  );
}
