import { isSameList } from "@hailstep/sync";
import type { AppReplica, AppView, DeviceTable } from "./Model";

/** `isLoading` lasts while storage is read, and during a first pull. */
export type Loaded<R> = { rows: readonly R[]; isLoading: boolean };

type LiveRows<R> = {
  get(): Loaded<R>;
  subscribe(onChange: () => void): () => void;
};

const NO_ROWS: readonly never[] = [];

/** One reading of a table, kept current. It is the same object until it differs. */
export function liveRows<R>(
  replica: AppReplica,
  source: { table: DeviceTable; tokens: readonly string[] },
  read: (view: AppView) => readonly R[],
  meanwhile: readonly R[] = NO_ROWS,
): LiveRows<R> {
  const isAwaited = (): boolean =>
    replica.isAwaited(source.table, source.tokens);
  let found = replica.peek(read);
  let loaded = { rows: found ?? meanwhile, isLoading: !found || isAwaited() };

  return {
    get: () => loaded,
    subscribe(onChange) {
      function settle(): void {
        const isSame = !found || isSameList(found, loaded.rows);
        const rows = found && !isSame ? found : loaded.rows;
        const isLoading = !found || isAwaited();
        found &&= rows;
        if (isSame && isLoading === loaded.isLoading) return;
        loaded = { rows, isLoading };
        onChange();
      }
      function refresh(): void {
        const rows = replica.peek(read);
        if (!rows) return void replica.read(read).then(refresh);
        found = rows;
        settle();
      }

      const stops = [
        replica.subscribe(source.table, refresh),
        // The end of a first pull can be told a moment before its rows are.
        replica.watch(() =>
          loaded.isLoading && !isAwaited() ? refresh() : settle(),
        ),
      ];
      refresh();
      return () => stops.forEach((stop) => stop());
    },
  };
}
