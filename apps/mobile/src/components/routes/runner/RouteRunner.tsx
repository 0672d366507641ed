import { stopsAhead, stopsOf } from "@hailstep/domain";
import type { Route, Stop } from "@hailstep/domain";
import { asyncNoop } from "es-toolkit";
import { useState } from "react";
import type { ReactNode } from "react";
import { List, Row, Screen, Stack, Tag } from "../..";
import { CREDITS_HEIGHT, Space } from "../../../constants";
import {
  useFollowDoors,
  useMember,
  useOneAtATime,
  useRowsById,
  useTeam,
} from "../../../hooks";
import { usePosition } from "../../../hooks/map";
import { useToastLift } from "../../../hooks/useToastClearance";
import { t } from "../../../i18n";
import { pinMarker } from "../../../map";
import { OutcomeSheet } from "../../visits";
import { RouteMap } from "../RouteMap";
import { RouteProgress } from "../RouteProgress";
import { NextStop } from "./NextStop";
import { RouteSummary } from "./RouteSummary";
import { RunnerFooter } from "./RunnerFooter";
import { StopRow } from "./StopRow";

/** How far the list scrolls before the next stop's address has left the screen. */
const ADDRESS_BOTTOM = 130;

type RouteRunnerProps = { route: Route; showsMap: boolean };

export function RouteRunner({ route, showsMap }: RouteRunnerProps): ReactNode {
  const { userId } = useMember();
  const { nameOf } = useTeam();
  const stops = stopsOf(route);
  const ahead = stopsAhead(route);
  const [next] = ahead;
  useFollowDoors(stops);
  const pins = useRowsById("pins", route.stops).rows;
  const { position } = usePosition();
  const taps = useOneAtATime();
  const [logging, setLogging] = useState<Stop>();
  const [isScrolled, setIsScrolled] = useState(false);
  useToastLift(showsMap ? CREDITS_HEIGHT : 0);

  return (
    <Screen
      scrolls={false}
      footer={
        <RunnerFooter
          route={route}
          next={next}
          taps={taps}
          namesDoor={showsMap || isScrolled}
          onLog={() => setLogging(next)}
        />
      }
    >
      {showsMap ? (
        <RouteMap
          start={route.start}
          stops={stops}
          numbered={ahead}
          markers={pins
            .filter(({ id }) => route.doneStops.includes(id))
            .map((pin) => pinMarker(pin))}
          position={position}
          onPress={({ dotIds }) =>
            setLogging(stops.find(({ id }) => id === dotIds[0]))
          }
        />
      ) : (
        <List
          data={stops}
          keyExtractor={({ id }) => id}
          onScroll={({ nativeEvent }) =>
            setIsScrolled(nativeEvent.contentOffset.y > ADDRESS_BOTTOM)
          }
          ListHeaderComponent={
            <Stack gap="m" style={{ padding: Space.l, paddingTop: Space.m }}>
              {route.assigneeId !== userId && (
                <Row>
                  <Tag
                    icon="account"
                    label={t("routes.assignedTo", {
                      name: nameOf(route.assigneeId),
                    })}
                  />
                </Row>
              )}
              <RouteProgress route={route} />
              {next ? (
                <NextStop route={route} stop={next} position={position} />
              ) : (
                <RouteSummary route={route} pins={pins} />
              )}
            </Stack>
          }
          renderItem={({ item: stop }) => (
            <StopRow
              route={route}
              stop={stop}
              pin={pins.find(({ id }) => id === stop.id)}
              isNext={stop.id === next?.id}
              onLog={() => setLogging(stop)}
            />
          )}
        />
      )}
      {logging && (
        <OutcomeSheet
          key={logging.id}
          pinId={logging.id}
          door={logging}
          // Save lies over "No answer", which a tap too many must not reach.
          onSaved={() => taps.run(asyncNoop)}
          onClose={() => setLogging(undefined)}
        />
      )}
    </Screen>
  );
}
