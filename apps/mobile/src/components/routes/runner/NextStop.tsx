import { stopsOf } from "@hailstep/domain";
import type { Pin, Route, Stop } from "@hailstep/domain";
import { haversineMiles } from "@hailstep/geo";
import type { LatLng } from "@hailstep/geo";
import { useNavigation } from "@react-navigation/native";
import { compact, maxBy } from "es-toolkit";
import type { ReactNode } from "react";
import { Icon, Panel, Row, Stack, Text, Touchable } from "../..";
import { Space } from "../../../constants";
import { useNow, usePinRows, useRow, useTeam } from "../../../hooks";
import { t } from "../../../i18n";
import { formatFromNow, shortDoor } from "../../../lib/Format";
import { formatWalk } from "../../../lib/routes/Wording";
import { StormLine } from "../../weather";

function distanceTo({ route, stop, position }: NextStopProps): string {
  const last = stopsOf(route, route.doneStops).at(-1);
  const miles = haversineMiles(position ?? last ?? route.start, stop);
  const from = position ? "fromHere" : last ? "fromLast" : "fromStart";
  if (from === "fromStart" && miles === 0) return t("routes.next.atStart");
  return t(`routes.next.${from}`, { distance: formatWalk(miles) });
}

function useLastVisit(pinId: string, pin: Pin | undefined): string {
  const { rows } = usePinRows("visits", pinId);
  const { nameOf } = useTeam();
  const now = useNow();
  const visit = maxBy(rows, ({ at }) => Date.parse(at));
  if (!visit) return pin?.knocks.length === 0 ? t("routes.next.noVisit") : "";
  return compact([
    t("routes.next.lastVisit", {
      outcome: t(`common.outcome.${visit.outcome}`),
    }),
    formatFromNow(visit.at, now),
    nameOf(visit.repId),
    visit.note && `“${visit.note}”`,
  ]).join(" · ");
}

type NextStopProps = { route: Route; stop: Stop; position: LatLng | null };

/** What a rep reads on the way up the path. */
export function NextStop(props: NextStopProps): ReactNode {
  const { route, stop } = props;
  const navigation = useNavigation();
  const pin = useRow("pins", stop.id).row;
  const lastVisit = useLastVisit(stop.id, pin);
  const known = (
    <Stack gap="xs">
      <Row>
        <Text fill variant="caption" numberOfLines={3}>
          {compact([pin?.contact?.name, lastVisit]).join(" · ")}
        </Text>
        {pin && <Icon name="chevron-right" colour="chalk" />}
      </Row>
      <StormLine point={stop} />
    </Stack>
  );
  return (
    <Panel
      role="region"
      aria-label={t("routes.next.label")}
      style={{ gap: Space.xs }}
    >
      <Row wrap style={{ justifyContent: "space-between", rowGap: 0 }}>
        <Text variant="label" colour="muted">
          {t("routes.next.number", {
            number: route.stops.indexOf(stop.id) + 1,
          })}
        </Text>
        <Text variant="label">{distanceTo(props)}</Text>
      </Row>
      <Text
        unbroken
        role="heading"
        aria-live="polite"
        variant={stop.address ? "display" : "title"}
      >
        {shortDoor(stop)}
      </Text>
      {pin ? (
        <Touchable
          accessibilityHint={t("sync.openPin")}
          style={{ justifyContent: "center" }}
          onPress={() => navigation.navigate("Pin", { pinId: pin.id })}
        >
          {known}
        </Touchable>
      ) : (
        known
      )}
    </Panel>
  );
}
