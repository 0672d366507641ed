import { errandsOf } from "@hailstep/domain";
import type { Errand } from "@hailstep/domain";
import { useState } from "react";
import type { ReactNode } from "react";
import { IconButton, ListGroup, NoneLine, Section } from "..";
import { useNow, useOneAtATime, usePinRows } from "../../hooks";
import { t } from "../../i18n";
import { ErrandRow } from "./ErrandRow";
import { FollowUpSheet } from "./FollowUpSheet";

type PinFollowUpsProps = { pinId: string };

/** A pin's open follow-ups, and a way to add one without a knock. */
export function PinFollowUps({ pinId }: PinFollowUpsProps): ReactNode {
  const { rows, isLoading } = usePinRows("followUps", pinId);
  const now = useNow();
  const taps = useOneAtATime();
  const [sheet, setSheet] = useState<{ followUp?: Errand } | null>(null);
  const open = errandsOf(rows, []);
  return (
    <Section
      title={t("common.tabs.FollowUps")}
      aside={
        <IconButton
          icon="plus"
          label={t("followUps.add")}
          onPress={() => setSheet({})}
        />
      }
    >
      {open.length > 0 ? (
        <ListGroup>
          {open.map((followUp) => (
            <ErrandRow
              key={followUp.id}
              errand={followUp}
              now={now}
              taps={taps}
              onPress={() => setSheet({ followUp })}
              onReschedule={() => setSheet({ followUp })}
            />
          ))}
        </ListGroup>
      ) : (
        <NoneLine
          table="followUps"
          isLoading={isLoading}
          text={t("followUps.empty.title")}
        />
      )}
      {sheet && (
        <FollowUpSheet
          {...sheet}
          pinId={pinId}
          onClose={() => setSheet(null)}
        />
      )}
    </Section>
  );
}
