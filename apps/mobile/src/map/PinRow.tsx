import type { Pin } from "@hailstep/domain";
import { compact } from "es-toolkit";
import type { ComponentProps, ReactNode } from "react";
import { ListRow } from "../components";
import { useServices } from "../hooks";
import { formatDoor, formatFromNow } from "../lib/Format";
import { markOf } from "../lib/map/Marks";
import { markName } from "../lib/pins/Wording";
import { StatusMark } from "./StatusMark";

type PinRowProps = Partial<ComponentProps<typeof ListRow>> & { pin: Pin };

/** A pin in a list: its mark, address, status, contact and last knock. */
export function PinRow({ pin, ...row }: PinRowProps): ReactNode {
  const { now } = useServices();
  const mark = markOf(pin);
  const knock = pin.knocks.at(-1);
  const facts = [
    markName(mark),
    knock && formatFromNow(knock.at, now()),
    pin.contact?.name,
  ];
  return (
    <ListRow
      title={formatDoor(pin)}
      detail={compact(facts).join(" · ")}
      leading={<StatusMark mark={mark} hasFollowUp={pin.openFollowUps > 0} />}
      {...row}
    />
  );
}
