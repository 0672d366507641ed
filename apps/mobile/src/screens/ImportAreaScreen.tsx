import { outlineOf } from "@hailstep/domain";
import type { Area } from "@hailstep/geo";
import { useState } from "react";
import type { ReactNode } from "react";
import { Button, ButtonRow, Screen } from "../components";
import { OutlineEditor, TerritorySheet } from "../components/territories";
import { useRows } from "../hooks";
import { useSurvey } from "../hooks/addresses/useSurvey";
import { t } from "../i18n";
import { drawingOf } from "../lib/addresses/Drawing";
import { UNITED_STATES } from "../map";
import type { ScreenProps } from "../navigation/Routes";
import { correctPlan, useImports } from "../stores/Imports";
import type { Draft } from "../stores/Imports";

type AreaChoiceProps = { draft: Draft; onChoose(area: Area | null): void };

function AreaChoice({ draft, onChoose }: AreaChoiceProps): ReactNode {
  const { survey } = useSurvey(draft);
  const { rows: territories } = useRows("territories");
  const [area, setArea] = useState<Area | null>(null);
  const [isListing, setIsListing] = useState(false);
  return (
    <Screen
      scrolls={false}
      footer={
        <ButtonRow>
          {territories.length > 0 && (
            <Button
              kind="secondary"
              label={t("addresses.area.territory")}
              onPress={() => setIsListing(true)}
            />
          )}
          <Button
            label={t("addresses.area.cut")}
            disabled={!area}
            onPress={() => onChoose(area)}
          />
        </ButtonRow>
      }
    >
      <OutlineEditor
        fit={survey?.bounds ?? UNITED_STATES}
        dots={survey && drawingOf(survey).dots}
        onChange={setArea}
      />
      {isListing && (
        <TerritorySheet
          title={t("addresses.area.territory")}
          territories={territories}
          onChoose={(territory) => onChoose(outlineOf(territory))}
          onClose={() => setIsListing(false)}
        />
      )}
    </Screen>
  );
}

export function ImportAreaScreen({
  navigation,
}: ScreenProps<"ImportArea">): ReactNode {
  const draft = useImports((imports) => imports.draft);
  function choose(area: Area | null): void {
    correctPlan({ area });
    navigation.goBack();
  }
  return (
    draft && (
      <AreaChoice
        draft={{ ...draft, plan: { ...draft.plan, area: null } }}
        onChoose={choose}
      />
    )
  );
}
