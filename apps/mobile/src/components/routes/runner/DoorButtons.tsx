import type { Stop } from "@hailstep/domain";
import type { ReactNode } from "react";
import { Button, IconButton, Row } from "../..";
import type { OneAtATime } from "../../../hooks/routes";
import { useLogOutcome } from "../../../hooks/visits";
import { t } from "../../../i18n";
import { navigateTo } from "../../../lib/Links";
import { ONE_TAP, OutcomeButtons } from "../../visits";

type DoorButtonsProps = {
  stop: Stop;
  taps: OneAtATime;
  onLog(): void;
  onSkip(): Promise<void>;
};

/** All that is done at the next stop, under one thumb. */
export function DoorButtons({
  stop,
  taps,
  onLog,
  onSkip,
}: DoorButtonsProps): ReactNode {
  const logOutcome = useLogOutcome();
  const { isResting, run } = taps;
  return (
    <>
      <Row>
        <IconButton
          raised
          icon="navigation-variant"
          label={t("common.navigate")}
          onPress={() => navigateTo(stop)}
        />
        <Button
          kind="plain"
          label={t("routes.skip")}
          disabled={isResting}
          onPress={() => run(onSkip)}
        />
        <Button fill kind="secondary" label={t("visits.log")} onPress={onLog} />
      </Row>
      <OutcomeButtons
        outcomes={ONE_TAP}
        disabled={isResting}
        onPress={(outcome) =>
          run(() => logOutcome({ pinId: stop.id, door: stop, outcome }))
        }
      />
    </>
  );
}
