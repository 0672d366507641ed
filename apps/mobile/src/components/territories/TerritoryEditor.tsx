import { TERRITORY_COLOURS } from "@hailstep/domain";
import type { Territory } from "@hailstep/domain";
import { boundsOf } from "@hailstep/geo";
import { useState } from "react";
import type { ReactNode } from "react";
import {
  Button,
  Callout,
  ChoiceField,
  Row,
  Screen,
  Stack,
  Swatch,
  TextField,
} from "..";
import { Space } from "../../constants";
import { useTerritoryForm } from "../../hooks/territories/useTerritoryForm";
import { t } from "../../i18n";
import { MapCanvas } from "../../map";
import { PeopleChoice } from "../team";
import { OutlineFacts } from "./OutlineFacts";
import { OutlineStep } from "./OutlineStep";
import { TerritoryActions } from "./TerritoryActions";

type TerritoryEditorProps = {
  /** Without one, it starts by drawing a new one. */
  territory: Territory | undefined;
  onFinished(jobId: string | null): void;
};

export function TerritoryEditor({
  territory,
  onFinished,
}: TerritoryEditorProps): ReactNode {
  const { id, form, area, setArea, finish } = useTerritoryForm(
    territory,
    onFinished,
  );
  const [isDrawing, setIsDrawing] = useState(!territory);
  const [colour, repIds] = form.watch(["colour", "repIds"]);

  if (isDrawing || !area) {
    return (
      <OutlineStep
        territoryId={id}
        colour={colour}
        area={area}
        onChange={setArea}
        onDone={() => setIsDrawing(false)}
      />
    );
  }
  return (
    <Screen
      footer={
        <>
          <Callout tone="bad" text={form.failure} />
          <Button
            label={t("common.save")}
            busy={form.isSaving}
            onPress={form.submit}
          />
        </>
      }
    >
      <Stack style={{ margin: -Space.l, marginBottom: 0 }}>
        <MapCanvas
          height={160}
          movable={false}
          fit={boundsOf(area)}
          shapes={[{ id, area, colour, fillOpacity: 0.3, width: 3 }]}
        />
      </Stack>
      <Row>
        <OutlineFacts area={area} />
        <Button
          fill
          kind="secondary"
          label={t("territories.editOutline")}
          onPress={() => setIsDrawing(true)}
        />
      </Row>
      <TextField
        selectTextOnFocus
        control={form.control}
        name="name"
        keypad="name"
        label={t("territories.name")}
      />
      <PeopleChoice
        label={t("territories.reps")}
        hint={t("territories.repsHint")}
        values={repIds}
        onChange={(ids) => form.setValue("repIds", ids, { shouldDirty: true })}
      />
      <ChoiceField
        control={form.control}
        name="colour"
        label={t("territories.colour")}
        options={TERRITORY_COLOURS.map(({ name, value }) => ({
          value,
          label: t(`territories.colours.${name}`),
          leading: <Swatch colour={value} />,
        }))}
      />
      {territory && (
        <TerritoryActions territory={territory} onDeleted={finish} />
      )}
    </Screen>
  );
}
