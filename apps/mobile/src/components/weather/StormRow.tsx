import type { Storm } from "@hailstep/storms";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { ListRow } from "..";
import {
  formatArea,
  placeOf,
  stormDate,
  stormStrength,
  upTo,
} from "../../lib/weather";
import { SizeMark } from "./SizeMark";
import { StormDoorCounts, StormTags } from "./StormFacts";

type StormRowProps = { storm: Storm };

export function StormRow({ storm }: StormRowProps): ReactNode {
  const navigation = useNavigation();
  const strength = stormStrength(storm);
  const extent =
    storm.squareMiles > 0 ? formatArea(storm.squareMiles) : upTo(strength);
  return (
    <ListRow
      leading={<SizeMark strength={strength} />}
      title={placeOf(storm)}
      detail={`${stormDate(storm)} · ${extent}`}
      onPress={() => navigation.navigate("Storm", { stormId: storm.id })}
    >
      <StormTags storm={storm} />
      <StormDoorCounts key={storm.id} storm={storm} />
    </ListRow>
  );
}
