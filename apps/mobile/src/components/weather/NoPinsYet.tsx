import type { Bounds } from "@hailstep/geo";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { Button, Text } from "..";
import { useMember } from "../../hooks";
import { useShowOnMap } from "../../hooks/map/useShowOnMap";
import { t } from "../../i18n";

type NoPinsYetProps = { around: Bounds; children?: ReactNode; onLeave(): void };

/** The ways to get doors where a storm has none. */
export function NoPinsYet({
  around,
  children,
  onLeave,
}: NoPinsYetProps): ReactNode {
  const navigation = useNavigation();
  const showOnMap = useShowOnMap();
  const { isAdmin } = useMember();
  return (
    <>
      <Text colour="muted">
        {t(`weather.find.${isAdmin ? "noneForAdmin" : "none"}`)}
      </Text>
      {children}
      {isAdmin && (
        <Button
          kind="secondary"
          icon="file-upload-outline"
          label={t("weather.find.importHouses")}
          onPress={() => {
            onLeave();
            navigation.navigate("Imports");
          }}
        />
      )}
      <Button
        kind={isAdmin ? "plain" : "primary"}
        icon="map-outline"
        label={t("weather.find.toMap")}
        onPress={() => {
          onLeave();
          showOnMap(around);
        }}
      />
    </>
  );
}
