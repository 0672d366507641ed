import { MAX_STOPS } from "@hailstep/domain";
import { useState } from "react";
import type { ReactNode } from "react";
import {
  Button,
  ButtonRow,
  Callout,
  Choice,
  Screen,
  Section,
  Stack,
  TextField,
} from "../..";
import { Space } from "../../../constants";
import {
  useMember,
  useServices,
  useTeam,
  useUnsavedGuard,
} from "../../../hooks";
import {
  useDoorChoice,
  useRouteForm,
  useRoutePlan,
  useRouteStart,
} from "../../../hooks/routes";
import type { RouteDoors } from "../../../hooks/routes";
import { t } from "../../../i18n";
import { nameWith, suggestedName } from "../../../lib/routes/Wording";
import { RouteMap } from "../RouteMap";
import { DoorsChoice } from "./DoorsChoice";
import { OrderChoice } from "./OrderChoice";
import { PlannedStops } from "./PlannedStops";
import { PlanSummary } from "./PlanSummary";
import { StartChoice } from "./StartChoice";
import { Walkers } from "./Walkers";

type RouteBuilderProps = {
  doors: RouteDoors;
  name?: string;
  /** Whether the doors are given in the order in which they are due. */
  isTimed: boolean;
  onSaved(routeIds: string[]): void;
};

export function RouteBuilder({
  doors,
  ...props
}: RouteBuilderProps): ReactNode {
  const { now } = useServices();
  const { userId, isAdmin } = useMember();
  const { nameOf } = useTeam();
  const [walkers, setWalkers] = useState<string[]>([]);
  const [shownIndex, setShownIndex] = useState(0);
  const [suggestion] = useState(() =>
    props.name
      ? nameWith(props.name)
      : suggestedName(doors.stops.slice(0, MAX_STOPS), now()),
  );

  const choice = useDoorChoice(doors);
  const start = useRouteStart(choice.stops);
  const plan = useRoutePlan(
    start.point,
    choice.stops,
    walkers.length > 0 ? walkers : [userId],
  );
  const { routes } = plan;
  const shown = routes[shownIndex] ?? routes[0];
  const form = useRouteForm(routes, suggestion, (routeIds) => {
    release();
    props.onSaved(routeIds);
  });
  const name = form.watch("name");
  const release = useUnsavedGuard(name !== suggestion || !plan.order);

  const saveButton = (isDraft: boolean): ReactNode => (
    <Button
      kind={isDraft ? "secondary" : "primary"}
      label={t(isDraft ? "routes.saveDraft" : "routes.save", {
        count: routes.length || 1,
      })}
      disabled={!shown}
      busy={form.isSaving && form.getValues("isDraft") === isDraft}
      onPress={() => {
        form.setValue("isDraft", isDraft);
        void form.submit();
      }}
    />
  );

  const header = (
    <>
      {shown && (
        <RouteMap
          start={shown.start}
          stops={shown.stops}
          numbered={shown.stops.slice(0, 1)}
          others={routes.flatMap((route) =>
            route === shown ? [] : route.stops,
          )}
          height={180}
          movable={false}
        />
      )}
      <Stack gap="l" style={{ padding: Space.l }}>
        {shown ? (
          <PlanSummary plan={plan} />
        ) : (
          <Callout tone="caution" text={t("routes.tooFew.left")} />
        )}
        {isAdmin && (
          <Walkers
            assigneeIds={walkers}
            routes={routes}
            pins={doors.pins}
            name={name}
            onChange={setWalkers}
          />
        )}
        <OrderChoice plan={plan} isTimed={props.isTimed} />
        <StartChoice start={start} />
        {!props.isTimed && <DoorsChoice choice={choice} />}
        <TextField
          control={form.control}
          name="name"
          label={t("routes.name")}
        />
        <Section title={t("routes.stopList")}>
          {shown && routes.length > 1 && (
            <Choice<number>
              label={t("routes.route")}
              value={routes.indexOf(shown)}
              options={routes.map(({ assigneeId, stops }, value) => ({
                value,
                label: `${value + 1} · ${nameOf(assigneeId)} · ${t("routes.stops", { count: stops.length })}`,
              }))}
              onChange={setShownIndex}
            />
          )}
        </Section>
      </Stack>
    </>
  );

  return (
    <Screen
      scrolls={false}
      footer={
        <>
          <Callout
            tone="bad"
            text={
              form.failure ??
              (form.formState.errors.name && t("routes.checkName"))
            }
          />
          <ButtonRow>
            {saveButton(true)}
            {saveButton(false)}
          </ButtonRow>
        </>
      }
    >
      <PlannedStops
        header={header}
        stops={shown?.stops ?? []}
        onMove={(from, to) => shown && plan.move(shown, from, to)}
        onStartAt={(pinId) => {
          start.startAt(pinId);
          plan.setOrder(plan.order ?? "nearest");
        }}
        onLeaveOut={choice.leaveOut}
      />
    </Screen>
  );
}
