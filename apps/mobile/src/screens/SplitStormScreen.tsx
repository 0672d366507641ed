import { territoryColour } from "@hailstep/domain";
import type { Area } from "@hailstep/geo";
import { sizeBandsOf } from "@hailstep/storms";
import { useMemo, useState } from "react";
import type { ReactNode } from "react";
import { v4 as uuid, v5 as uuidFromName } from "uuid";
import { Button, Callout, Choice, Screen } from "../components";
import { PeopleChoice } from "../components/team";
import { NotOnPhone } from "../components/weather/NotOnPhone";
import { PartPicker } from "../components/weather/PartPicker";
import { SharesPreview } from "../components/weather/SharesPreview";
import { useCallMutation, useMember } from "../hooks";
import { useStorm, useStormSignals } from "../hooks/weather";
import { t } from "../i18n";
import { describeError } from "../lib/Failure";
import { formatMagnitude, workName } from "../lib/weather";
import { sharesOf } from "../lib/weather/Shares";
import type { ScreenProps } from "../navigation/Routes";
import { toast } from "../stores";

export function SplitStormScreen({
  route,
  navigation,
}: ScreenProps<"SplitStorm">): ReactNode {
  const { workspaceId } = useMember();
  const { storm } = useStorm(route.params.stormId);
  const { signals, isLoading } = useStormSignals(route.params.stormId);
  const saving = useCallMutation("saveTerritories");
  // The ids follow from this one, so that a second try makes no doubles.
  const [seed] = useState(() => uuid());
  const [inches, setInches] = useState<number>();
  const [part, setPart] = useState<Area | null>(null);
  const [isDrawing, setIsDrawing] = useState(false);
  const [repIds, setRepIds] = useState<string[]>([]);

  const bands = useMemo(() => sizeBandsOf(signals), [signals]);
  const band = bands.find((one) => one.inches === inches) ?? bands[0];
  const count = repIds.length;
  const shares = useMemo(
    () => (band ? sharesOf(band, part, count) : []),
    [band, part, count],
  );
  if (!storm || !band)
    return <NotOnPhone table="stormSignals" isLoading={isLoading} />;

  if (isDrawing) {
    const onDone = (drawn: Area | null): void => {
      setPart(drawn);
      setIsDrawing(false);
    };
    return (
      <PartPicker
        signals={signals}
        bounds={storm.bounds}
        part={part}
        onDone={onDone}
      />
    );
  }

  const territories = shares.map((polygon, index) => ({
    id: uuidFromName(String(index), seed),
    name: `${workName(storm)} · ${index + 1}`,
    polygon,
    colour: territoryColour(index),
    repIds: repIds.slice(index, index + 1),
  }));
  const onSuccess = ({ jobId }: { jobId: string | null }): void => {
    toast(t("weather.split.made", { count: shares.length }));
    navigation.replace("Territories", { jobId });
  };
  const footer = (
    <>
      <Callout
        tone="bad"
        text={saving.error ? describeError(saving.error) : undefined}
      />
      <Button
        label={t("weather.split.make", { count })}
        disabled={count === 0 || shares.length === 0}
        busy={saving.isPending}
        onPress={() =>
          saving.mutate({ workspaceId, territories }, { onSuccess })
        }
      />
    </>
  );

  return (
    <Screen footer={footer}>
      <Choice
        label={t("weather.split.size")}
        options={bands.map(({ inches: magnitude }) => ({
          value: magnitude,
          label: formatMagnitude({ hazard: "hail", magnitude }),
        }))}
        value={band.inches}
        onChange={setInches}
      />
      <PeopleChoice
        label={t("weather.split.reps")}
        hint={t("weather.split.repsHint")}
        values={repIds}
        onChange={setRepIds}
      />
      <SharesPreview shares={territories} bounds={storm.bounds} />
      {shares.length === 0 && (
        <Callout tone="caution" text={t("weather.split.outside")} />
      )}
      <Button
        kind="secondary"
        icon="vector-polygon"
        label={t(part ? "weather.split.changePart" : "weather.split.part")}
        onPress={() => setIsDrawing(true)}
      />
    </Screen>
  );
}
