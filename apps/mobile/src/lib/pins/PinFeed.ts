import type { Pin } from "@hailstep/domain";
import type { Bounds } from "@hailstep/geo";
import { createStore } from "zustand/vanilla";
import { ClusterIndex } from "../map/ClusterIndex";
import type { AppReplica } from "../sync/Model";
import { cellsToRead, readPins } from "./PinsIn";

/** Keeps an index of the pins that the map has looked at, one change at a time. */
export class PinFeed {
  /** Its state is another object after each change to the index. */
  readonly store = createStore(() => ({
    index: new ClusterIndex<Pin>(),
    isReading: true,
  }));
  private index = this.store.getState().index;
  private cellsRead: Set<string> | "all" = new Set();
  private box: Bounds | null = null;

  constructor(private readonly replica: AppReplica) {}

  start(): () => void {
    return this.replica.subscribe("pins", (changed) => {
      if (changed) {
        changed.forEach((pin, id) => this.index.put(id, pin));
        this.store.setState({});
      } else {
        this.index = new ClusterIndex();
        this.cellsRead = new Set();
        if (this.box) void this.lookAt(this.box);
      }
    });
  }

  async lookAt(box: Bounds): Promise<void> {
    this.box = box;
    if (this.unread(box)?.length === 0) return;
    this.store.setState({ isReading: true });
    // The index is filled within the read, so that no change slips in between.
    await this.replica.read((view) => {
      const cells = this.unread(box);
      readPins(view, cells).forEach((pin) => this.index.put(pin.id, pin));
      this.cellsRead =
        cells && this.cellsRead !== "all"
          ? new Set([...this.cellsRead, ...cells])
          : "all";
    });
    this.store.setState({ index: this.index, isReading: false });
  }

  private unread(box: Bounds): string[] | null {
    const { cellsRead } = this;
    if (cellsRead === "all") return [];
    return cellsToRead(box)?.filter((cell) => !cellsRead.has(cell)) ?? null;
  }
}
