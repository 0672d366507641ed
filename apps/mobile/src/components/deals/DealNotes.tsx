import { dealDetailsSchema } from "@hailstep/domain";
import type { Deal } from "@hailstep/domain";
import { orderBy } from "es-toolkit";
import type { ReactNode } from "react";
import { usePinRows, useTeam } from "../../hooks";
import { useNoteForm } from "../../hooks/deals";
import { t } from "../../i18n";
import { formatDateTime } from "../../lib/Format";
import { Callout } from "../feedback";
import { Button, TextField } from "../forms";
import { Panel, Section, Text } from "../layout";
import { DetailFacts } from "./DetailFacts";

const ALL_DETAILS = dealDetailsSchema.keyof().options;

type DealNotesProps = { deal: Deal };

export function DealNotes({ deal }: DealNotesProps): ReactNode {
  const { nameOf } = useTeam();
  const { rows } = usePinRows("dealNotes", deal.pinId);
  const notes = rows.filter(({ dealId }) => dealId === deal.id);
  const form = useNoteForm(deal);
  return (
    <Section title={t("deals.notes.title")}>
      <TextField
        multiline
        control={form.control}
        name="text"
        label={t("deals.notes.label")}
      />
      <Callout tone="bad" text={form.failure} />
      <Button
        kind="secondary"
        label={t("deals.notes.add")}
        busy={form.isSaving}
        onPress={form.submit}
      />
      {orderBy(notes, ["at"], ["desc"]).map((note) => (
        <Panel key={note.id}>
          <Text selectable>{note.text || t("deals.notes.joined")}</Text>
          {note.details && (
            <DetailFacts details={note.details} names={ALL_DETAILS} />
          )}
          <Text variant="caption" colour="muted">
            {nameOf(note.authorId)} · {formatDateTime(note.at)}
          </Text>
        </Panel>
      ))}
    </Section>
  );
}
