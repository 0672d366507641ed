import { isEqual } from "es-toolkit";
import { useState } from "react";

/** The value, as the same object for as long as its contents are equal. */
export function useSame<Value>(value: Value): Value {
  const [held, hold] = useState(value);
  if (isEqual(held, value)) return held;
  hold(value);
  return value;
}
