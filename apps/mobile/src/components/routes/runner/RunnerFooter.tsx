import type { Route, Stop } from "@hailstep/domain";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import type { OneAtATime } from "../../../hooks";
import { Button, IconButton, Row, Text, YieldingButton } from "../..";
import { useRouteActions } from "../../../hooks/routes";
import { useTextSize } from "../../../hooks/useTextSize";
import { useLogOutcome } from "../../../hooks/visits";
import { t } from "../../../i18n";
import { shortDoor } from "../../../lib/Format";
import { navigateTo } from "../../../lib/Links";
import { ONE_TAP, OutcomeButton } from "../../visits";

type RunnerFooterProps = {
  route: Route;
  next: Stop | undefined;
  taps: OneAtATime;
  /** For when the screen above does not show which stop is next. */
  namesDoor: boolean;
  onLog(): void;
};

/** All that is done at the next stop, under one thumb. */
export function RunnerFooter(props: RunnerFooterProps): ReactNode {
  const { route, next } = props;
  const { isResting, run } = props.taps;
  const navigation = useNavigation();
  const logOutcome = useLogOutcome();
  const actions = useRouteActions(route);
  const { isCramped } = useTextSize();
  const count = actions.unanswered.length;

  const only = (label: string, act: () => Promise<void>): ReactNode => (
    <Button label={label} disabled={isResting} onPress={() => run(act)} />
  );
  if (route.status === "draft")
    return only(t("routes.menu.start"), actions.start);
  if (!next) {
    return count > 0
      ? only(t("routes.secondPass", { count }), actions.startSecondPass)
      : only(t("routes.all"), async () =>
          navigation.navigate("Tabs", { screen: "Routes" }, { pop: true }),
        );
  }

  return (
    <>
      {props.namesDoor && (
        <Text variant="heading" numberOfLines={1}>
          {isCramped
            ? shortDoor(next)
            : t("routes.next.named", { door: shortDoor(next) })}
        </Text>
      )}
      <Row>
        <IconButton
          raised
          icon="navigation-variant"
          label={t("common.navigate")}
          onPress={() => navigateTo(next)}
        />
        <YieldingButton
          kind="plain"
          yieldsTo="skip-next-outline"
          label={t("routes.skip")}
          disabled={isResting}
          onPress={() => run(() => actions.skip([next]))}
        />
        <Button
          fill
          kind="secondary"
          label={t("visits.log")}
          onPress={props.onLog}
        />
      </Row>
      <Row>
        {ONE_TAP.map((outcome) => (
          <OutcomeButton
            key={outcome}
            fill
            outcome={outcome}
            disabled={isResting}
            onPress={() =>
              run(() => logOutcome({ pinId: next.id, door: next, outcome }))
            }
          />
        ))}
      </Row>
    </>
  );
}
