import { WHOLE_TOKEN, isStale } from "@hailstep/domain";
import { feedSchema } from "@hailstep/storms";
import type { Feed } from "@hailstep/storms";
import type { ReactNode } from "react";
import { Disclaimer, ListGroup, ListRow, Stack, Text } from "..";
import { useNow, useTokenRows } from "../../hooks";
import { t } from "../../i18n";
import { formatFromNow } from "../../lib/Format";
import { openPage } from "../../lib/Links";
import { useSession } from "../../stores";

const PAGES: Record<Feed, string> = {
  events: "https://www.ncei.noaa.gov/access/storm-events-database/",
  spc: "https://www.spc.noaa.gov/climo/reports/",
  radar: "https://mrms.ncep.noaa.gov/",
  warnings: "https://www.weather.gov/",
};

type LastUpdateProps = { feed: Feed };

function LastUpdate({ feed }: LastUpdateProps): ReactNode {
  const now = useNow();
  const { rows } = useTokenRows("sourceHealth", [WHOLE_TOKEN]);
  const health = rows.find(({ id }) => id === feed);
  if (!health?.updatedAt) return null;
  const when = formatFromNow(health.updatedAt, now);
  const state = isStale(health, now) ? "stale" : "current";
  return (
    <Text variant="label" colour={state === "stale" ? "caution" : "good"}>
      {t(`weather.sources.${state}`, { when })}
    </Text>
  );
}

export function SourcesAndDisclaimer(): ReactNode {
  const isInWorkspace = useSession(({ workspaceId }) => workspaceId !== null);
  return (
    <Stack gap="l">
      <ListGroup>
        {feedSchema.options.map((feed) => (
          <ListRow
            key={feed}
            title={t(`weather.sources.${feed}.name`)}
            detail={t(`weather.sources.${feed}.about`)}
            onPress={() => openPage(PAGES[feed])}
          >
            {isInWorkspace && <LastUpdate feed={feed} />}
          </ListRow>
        ))}
        <ListRow
          title="GeoNames"
          detail={t("weather.sources.towns")}
          onPress={() => openPage("https://www.geonames.org/")}
        />
      </ListGroup>
      <Disclaimer />
    </Stack>
  );
}
