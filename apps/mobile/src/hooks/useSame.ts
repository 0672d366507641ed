import { useMemo } from "react";

/** A copy of plain data, which is the same object for as long as it is equal. */
export function useSame<Data extends object | null>(data: Data): Data {
  const text = JSON.stringify(data);
  return useMemo(() => JSON.parse(text) as Data, [text]);
}
