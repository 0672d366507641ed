import { statusAfter } from "@hailstep/domain";
import type { Visit } from "@hailstep/domain";
import { isSameDay } from "date-fns/isSameDay";
import { compact, orderBy } from "es-toolkit";
import type { ReactNode } from "react";
import { IconButton, ListGroup, ListRow, NoneLine, Section, Text } from "..";
import { useMember, useNow, usePinRows, useSave, useTeam } from "../../hooks";
import { t } from "../../i18n";
import { formatDateTime, formatPhone } from "../../lib/Format";
import { StatusMark } from "../../map";
import { confirm, toastError } from "../../stores";

type VisitRowProps = { visit: Visit; isLatest: boolean };

function VisitRow({ visit, isLatest }: VisitRowProps): ReactNode {
  const { id: visitId, pinId, repId, outcome, at, contact, note } = visit;
  const { userId } = useMember();
  const { nameOf } = useTeam();
  const now = useNow();
  const save = useSave();
  const who = compact([contact?.name, formatPhone(contact?.phone)]).join(" · ");

  async function undo(): Promise<void> {
    const isSure = await confirm({
      title: t("visits.undo.title"),
      message: t("visits.undo.message"),
      action: t("common.undo"),
      destructive: true,
    });
    if (isSure) await save("undoOutcome", { pinId, visitId }).catch(toastError);
  }

  return (
    <ListRow
      leading={<StatusMark mark={statusAfter(outcome)} />}
      title={t(`common.outcome.${outcome}`)}
      detail={`${formatDateTime(at)} · ${nameOf(repId)}`}
      actions={
        isLatest &&
        repId === userId &&
        isSameDay(at, now) && (
          <IconButton
            icon="undo"
            label={t("visits.undo.label")}
            onPress={undo}
          />
        )
      }
    >
      {compact([who, note]).map((line, index) => (
        <Text key={index} selectable>
          {line}
        </Text>
      ))}
    </ListRow>
  );
}

type VisitHistoryProps = { pinId: string };

/** Everyone's visits to a door, the latest first. */
export function VisitHistory({ pinId }: VisitHistoryProps): ReactNode {
  const { rows, isLoading } = usePinRows("visits", pinId);
  return (
    <Section title={t("visits.history.title")}>
      {rows.length > 0 ? (
        <ListGroup>
          {orderBy(rows, ["at"], ["desc"]).map((visit, index) => (
            <VisitRow key={visit.id} visit={visit} isLatest={index === 0} />
          ))}
        </ListGroup>
      ) : (
        <NoneLine
          table="visits"
          isLoading={isLoading}
          text={t("visits.history.empty")}
        />
      )}
    </Section>
  );
}
