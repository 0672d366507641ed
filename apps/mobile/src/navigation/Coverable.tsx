import { useNavigation } from "@react-navigation/native";
import { useCallback } from "react";
import type { ReactElement, ReactNode } from "react";
import { ScreenBoundary } from "../components";
import { WhileShownContext } from "../hooks/useShownStore";
import type { WhileShown } from "../hooks/useShownStore";

type CoverableProps = { children: ReactNode };

/** Spares a knock from redrawing the tabs and screens that lie behind it. */
export function Coverable({ children }: CoverableProps): ReactNode {
  const navigation = useNavigation();
  const whileShown = useCallback<WhileShown>(
    (start) => {
      let stop = navigation.isFocused() ? start() : null;
      function rest(): void {
        stop?.();
        stop = null;
      }
      const ends = [
        navigation.addListener("focus", () => void (stop ??= start())),
        navigation.addListener("blur", rest),
        rest,
      ];
      return () => ends.forEach((end) => end());
    },
    [navigation],
  );
  return <WhileShownContext value={whileShown}>{children}</WhileShownContext>;
}

export function screenLayout({ children }: CoverableProps): ReactElement {
  return (
    <Coverable>
      <ScreenBoundary>{children}</ScreenBoundary>
    </Coverable>
  );
}
