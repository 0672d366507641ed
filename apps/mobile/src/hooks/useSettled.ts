import { useEffect, useState } from "react";

/** What is being typed, once the typing has paused for this long. */
export function useSettled(typed: string, pauseMs: number): string {
  const [settled, setSettled] = useState("");
  useEffect(() => {
    const timer = setTimeout(() => setSettled(typed), pauseMs);
    return () => clearTimeout(timer);
  }, [typed, pauseMs]);
  return settled;
}
