import { useFocusEffect } from "@react-navigation/native";
import { useCallback } from "react";
import { useFeedback } from "../stores";

/** Keeps toasts this far from the bottom while the screen is in front. */
export function useToastClearance(clearance: number): void {
  useFocusEffect(
    useCallback(() => useFeedback.setState({ clearance }), [clearance]),
  );
}

/** Raises them by this much more, over a part of the screen's content. */
export function useToastLift(lift: number): void {
  useFocusEffect(
    useCallback(() => {
      useFeedback.setState({ lift });
      return () => useFeedback.setState({ lift: 0 });
    }, [lift]),
  );
}
