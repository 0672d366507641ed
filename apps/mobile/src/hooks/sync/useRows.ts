import { cellToken } from "@hailstep/domain";
import type { SharedTableName, TableName } from "@hailstep/domain";
import { readAll } from "@hailstep/sync";
import { compact, uniq } from "es-toolkit";
import { useCallback, useEffect, useMemo, useRef } from "react";
import { liveRows } from "../../lib/sync/LiveRows";
import type { Loaded } from "../../lib/sync/LiveRows";
import type { AppView, DeviceRows, DeviceTable } from "../../lib/sync/Model";
import { useSame } from "../useSame";
import { useShownStore } from "../useShownStore";
import { useFollow } from "./useFollow";
import { useReplica } from "./useReplica";

/** Follows the tokens, and reads. While new tokens load, the last rows stay. */
function useReading<R>(
  table: DeviceTable,
  read: (view: AppView) => readonly R[],
  followed: readonly string[] = [],
): Loaded<R> {
  const replica = useReplica();
  const tokens = useSame(followed);
  const last = useRef<readonly R[]>(undefined);
  useFollow([table], tokens);
  const live = useMemo(() => {
    const meanwhile = tokens.length > 0 ? last.current : undefined;
    return liveRows(replica, { table, tokens }, read, meanwhile);
  }, [replica, table, tokens, read]);
  const loaded = useShownStore(live.subscribe, live.get);
  useEffect(() => void (last.current = loaded.rows), [loaded]);
  return loaded;
}

/** Every row of a table that is on the device. */
export function useRows<T extends DeviceTable>(
  table: T,
): Loaded<DeviceRows[T]> {
  const read = useCallback((view: AppView) => view.all(table), [table]);
  return useReading(table, read);
}

/** Those of these rows that are on the device, in the order of their ids. */
export function useRowsById<T extends DeviceTable>(
  table: T,
  ids: readonly string[],
): Loaded<DeviceRows[T]> {
  const wanted = useSame(ids);
  const read = useCallback(
    (view: AppView) => compact(readAll(wanted, (id) => view.get(table, id))),
    [table, wanted],
  );
  const { rows, isLoading } = useReading<DeviceRows[T]>(table, read);
  const isShort = isLoading && rows.length < wanted.length;
  return useMemo(() => ({ rows, isLoading: isShort }), [rows, isShort]);
}

export function useRow<T extends DeviceTable>(
  table: T,
  id: string | null | undefined,
): { row: DeviceRows[T] | undefined; isLoading: boolean } {
  const { rows, isLoading } = useRowsById(table, id ? [id] : []);
  return { row: rows[0], isLoading };
}

/** The rows of a table that hang on a pin. */
export function usePinRows<T extends TableName>(
  table: T,
  pinId: string,
): Loaded<DeviceRows[T]> {
  const read = useCallback(
    (view: AppView) => view.find(table, pinId),
    [table, pinId],
  );
  return useReading(table, read);
}

/** The rows in these cells, which are followed where the member may. */
export function useCellRows<T extends TableName>(
  table: T,
  cells: readonly string[],
): Loaded<DeviceRows[T]> {
  const places = useSame(cells);
  const read = useCallback(
    (view: AppView) => view.at(table, places),
    [table, places],
  );
  return useReading(table, read, places.map(cellToken));
}

/** The public weather that carries any of these tokens, which are followed. */
export function useTokenRows<T extends SharedTableName>(
  table: T,
  tokens: readonly string[],
): Loaded<DeviceRows[T]> {
  const keys = useSame(tokens);
  const read = useCallback(
    (view: AppView) =>
      uniq(readAll(keys, (key) => view.find(table, key)).flatMap((r) => r)),
    [table, keys],
  );
  return useReading(table, read, keys);
}
