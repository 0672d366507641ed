import { Overlay, isSameList, readAll } from "../contract";
import type {
  ChangeModel,
  Model,
  Refusal,
  Row,
  RowEdit,
  RowTypes,
  RowView,
  SentChange,
} from "../contract";
import type { DeviceView } from "../copy/Copy";
import { unlessFaulty } from "../copy/NotLoaded";
import type { Want } from "../following/Plan";
import type { News } from "../News";

type Prediction<Standing> = {
  standing: Standing;
  refusal: string | null;
  edits: RowEdit[];
  /** The tokens that will bring the server's version of those rows. */
  follows: Want[];
  /** While each of these holds, running the change again would be no news. */
  premises: ((view: RowView) => boolean)[];
};

function watched(
  view: RowView,
  premises: Prediction<unknown>["premises"],
): RowView {
  return {
    get(table, id) {
      const row = view.get(table, id);
      premises.push((later) => later.get(table, id) === row);
      return row;
    },
    find(table, key) {
      const rows = view.find(table, key);
      premises.push((later) => isSameList(later.find(table, key), rows));
      return rows;
    },
  };
}

/** What the screen shows: the server's rows with the queue applied on top. */
export class Forecast<Standing> implements DeviceView {
  private overlay: Overlay<RowTypes>;
  private readonly predictions = new Map<string, Prediction<Standing>>();
  private shown = new Map<string, RowEdit[]>();
  private readonly checked = new WeakMap<
    SentChange,
    ChangeModel<Standing> | Refusal
  >();
  private readonly places = new WeakMap<Row, string | undefined>();

  constructor(
    private readonly model: Model<Standing>,
    private readonly copy: DeviceView,
    private readonly news: News,
  ) {
    this.overlay = this.blankOverlay();
  }

  get(table: string, id: string): Row | undefined {
    return this.overlay.get(table, id);
  }

  find(table: string, key: string): readonly Row[] {
    return this.overlay.find(table, key);
  }

  at(table: string, places: readonly string[]): readonly Row[] {
    const asked = new Set<string | undefined>(places);
    return this.overlay.over(table, this.copy.at(table, places), (row) => {
      if (!this.places.has(row)) {
        this.places.set(row, this.model.tables[table]?.placeOf?.(row));
      }
      return asked.has(this.places.get(row));
    });
  }

  all(table: string): readonly Row[] {
    return this.overlay.over(table, this.copy.all(table), () => true);
  }

  follows(): Want[] {
    return [...this.predictions.values()].flatMap(({ follows }) => follows);
  }

  /** Tries a new change on top of the others. `show` then makes it seen. */
  tryOut(
    change: SentChange,
    checked: ChangeModel<Standing>,
    standing: Standing,
  ): Refusal | { follows: Want[]; show(): void } {
    const prediction = this.predict(change, checked, standing, this.overlay);
    const { refusal, edits, follows } = prediction;
    const show = (): void => {
      this.predictions.set(change.id, prediction);
      this.shown.set(change.id, edits);
      for (const { table, id, after } of edits) {
        this.overlay.put(table, id, after);
        this.news.rowChanged(table, id);
      }
    };
    return refusal ? { refusal } : { follows, show };
  }

  /** Lays these changes over the copy as it now is. */
  rebase(changes: readonly SentChange[], standing: Standing): void {
    const overlay = this.blankOverlay();
    const shown = new Map<string, RowEdit[]>();
    readAll(changes, (change) => {
      const edits = this.editsOf(change, standing, overlay);
      edits.forEach(({ table, id, after }) => overlay.put(table, id, after));
      shown.set(change.id, edits);
    });

    overlay.differences(this.overlay, (t, id) => this.news.rowChanged(t, id));
    this.overlay = overlay;
    this.shown = shown;
    for (const id of this.predictions.keys()) {
      if (!shown.has(id)) this.predictions.delete(id);
    }
  }

  private editsOf(
    change: SentChange,
    standing: Standing,
    view: RowView,
  ): RowEdit[] {
    let known = this.predictions.get(change.id);
    if (
      !known ||
      known.standing !== standing ||
      !known.premises.every((holds) => holds(view))
    ) {
      const checked = this.checked.get(change) ?? this.model.check(change);
      this.checked.set(change, checked);
      known = this.predict(change, checked, standing, view);
      this.predictions.set(change.id, known);
    }
    if (!known.refusal) return known.edits;
    // A change is refused here once the first of its own rows has come back.
    // Those that are still on their way must not flicker back meanwhile.
    return (this.shown.get(change.id) ?? []).filter(
      ({ table, id, before }) => (view.get(table, id) ?? null) === before,
    );
  }

  private predict(
    { baseVersion }: SentChange,
    checked: ChangeModel<Standing> | Refusal,
    standing: Standing,
    view: RowView,
  ): Prediction<Standing> {
    const premises: Prediction<Standing>["premises"] = [];
    const verdict =
      "refusal" in checked
        ? checked
        : unlessFaulty(
            () =>
              checked.run(watched(view, premises), { standing, baseVersion }),
            { refusal: "unexpected" },
          );
    const refusal = "refusal" in verdict ? verdict.refusal : null;
    const edits = "refusal" in verdict ? [] : verdict.edits;
    const follows = edits.flatMap(({ table, after }): Want[] => {
      const token = after && this.model.tokenFor(table, after, standing);
      return token ? [[table, token]] : [];
    });
    return { standing, refusal, edits, follows, premises };
  }

  private blankOverlay(): Overlay<RowTypes> {
    const { tables } = this.model;
    return new Overlay(this.copy, (t, row) => tables[t]?.keysOf(row) ?? []);
  }
}
