import type { Pin, Route, Stop } from "@hailstep/domain";
import { useNavigation } from "@react-navigation/native";
import { compact } from "es-toolkit";
import type { ReactNode } from "react";
import { IconButton, ListRow } from "../..";
import { t } from "../../../i18n";
import { shortDoor } from "../../../lib/Format";
import { navigateTo } from "../../../lib/Links";
import { StatusMark } from "../../../map";
import { StopNumber } from "../StopNumber";

type StopRowProps = {
  route: Route;
  stop: Stop;
  /** Absent where the rep may not see it, or the phone has not got it. */
  pin: Pin | undefined;
  isNext: boolean;
  onLog(): void;
};

export function StopRow(props: StopRowProps): ReactNode {
  const { route, stop, pin, isNext } = props;
  const navigation = useNavigation();
  const door = shortDoor(stop);
  const isDone = route.doneStops.includes(stop.id);
  const facts = [
    isDone && t("common.done"),
    route.skippedStops.includes(stop.id) && t("routes.stop.skipped"),
    pin && pin.status !== "new" && t(`common.status.${pin.status}`),
    pin?.contact?.name,
  ];
  return (
    <ListRow
      title={door}
      detail={compact(facts).join(" · ")}
      leading={
        isDone && pin ? (
          <StatusMark mark={pin.status} />
        ) : (
          <StopNumber index={route.stops.indexOf(stop.id)} isNext={isNext} />
        )
      }
      onPress={pin && (() => navigation.navigate("Pin", { pinId: pin.id }))}
      actions={
        <>
          <IconButton
            icon="navigation-variant"
            label={t("routes.stop.navigate", { door })}
            onPress={() => navigateTo(stop)}
          />
          <IconButton
            icon="clipboard-edit-outline"
            label={t("routes.stop.log", { door })}
            onPress={props.onLog}
          />
        </>
      }
    />
  );
}
