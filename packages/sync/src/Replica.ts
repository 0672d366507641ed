import { noop } from "es-toolkit";
import { within } from "./contract";
import type { RowTypes } from "./contract";
import type { DeviceView } from "./copy/Copy";
import { Manifest } from "./copy/Manifest";
import { Engine } from "./Engine";
import type { Stored } from "./Engine";
import { wantsOf } from "./following/Plan";
import type { Want } from "./following/Plan";
import { keysOf } from "./Keys";
import { tellEach } from "./News";
import type { RowChanges } from "./News";
import { UNREADABLE } from "./queue/PendingChange";
import { Queue } from "./queue/Queue";
import { saveChange } from "./queue/Saving";
import type { Setup } from "./Setup";
import { statusOf } from "./Status";
import type { SyncStatus } from "./Status";

const FETCH_TIMEOUT_MS = 120_000;

/** One user's queue and copy of one workspace. */
export class Replica<Rows extends RowTypes, Standing> {
  private readonly engine: Engine<Standing>;
  private readonly view: DeviceView<Rows>;
  private readonly watchers = new Set<() => void>();
  private knownStatus: SyncStatus | null = null;
  private isStatusStale = false;

  private constructor(
    private readonly setup: Setup<Standing>,
    private readonly stored: Stored<Standing>,
    private readonly deviceId: string,
  ) {
    this.engine = new Engine(setup, stored, () => this.statusChanged());
    this.view = this.engine.forecast as DeviceView as DeviceView<Rows>;
  }

  /** Reads the queue and the list of shards. It waits for no network. */
  static async open<Rows extends RowTypes, Standing>(
    setup: Setup<Standing>,
  ): Promise<Replica<Rows, Standing>> {
    const { store, model } = setup;
    const keys = keysOf(setup);
    const [allKeys, knownId, manifest] = await Promise.all([
      store.getAllKeys(),
      store.getItem(keys.device),
      Manifest.read<Standing>(store, keys.manifest, model.format),
    ]);
    const queue = await Queue.open(store, keys.queue, allKeys);
    const deviceId = knownId || queue.changes.at(-1)?.deviceId || setup.newId();
    if (!knownId) await store.setItem(keys.device, deviceId).catch(noop);

    const stored = { allKeys, manifest, queue };
    const replica = new Replica<Rows, Standing>(setup, stored, deviceId);
    await replica.engine.merge();
    void replica.wake();
    return replica;
  }

  get standing(): Standing {
    return this.engine.standing;
  }

  /** The same object until something in it changes. */
  get status(): SyncStatus {
    if (!this.knownStatus || this.isStatusStale) {
      this.knownStatus = statusOf(this.engine, this.stored, this.knownStatus);
      this.isStatusStale = false;
    }
    return this.knownStatus;
  }

  /** Reads rows, from storage where need be. `read` may run several times. */
  read<T>(read: (view: DeviceView<Rows>) => T): Promise<T> {
    return this.engine.shelf.resolve(() => read(this.view));
  }

  /** Like `read`, but at once, and undefined where a row is not in memory. */
  peek<T>(read: (view: DeviceView<Rows>) => T): T | undefined {
    return this.engine.shelf.attempt(() => read(this.view))?.value;
  }

  subscribe<T extends keyof Rows & string>(
    table: T,
    onChange: (changed: RowChanges<Rows[T]>) => void,
  ): () => void {
    return this.engine.news.subscribe(table, (changed) =>
      onChange(changed as RowChanges<Rows[T]>),
    );
  }

  /** Reports whenever the status, the standing or `isAwaited` may have changed. */
  watch(onChange: () => void): () => void {
    this.watchers.add(onChange);
    return () => void this.watchers.delete(onChange);
  }

  /** Keeps these tokens current, as far as the member may, until let go. */
  follow(
    tables: readonly (keyof Rows & string)[],
    tokens: readonly string[],
  ): () => void {
    const release = this.engine.puller.want(tables, tokens);
    this.statusChanged();
    return release;
  }

  /** Brings these tokens up to date. False where the server is out of reach. */
  async fetch(
    tables: readonly (keyof Rows & string)[],
    tokens: readonly string[],
  ): Promise<boolean> {
    const { follower } = this.engine.puller;
    const stops = [this.follow(tables, tokens)];
    const outcome = new Promise<boolean>((resolve) => {
      const check = (): void => {
        const left = this.allowed(wantsOf(tables, tokens)).filter(
          (want) => follower.feedOf(...want)?.state !== "live",
        );
        if (left.length === 0) resolve(true);
        if (left.some(([table]) => !this.isInReach(table))) resolve(false);
      };
      stops.push(this.watch(check));
      check();
    });
    return within(this.setup.clock, FETCH_TIMEOUT_MS, outcome, false).finally(
      () => stops.forEach((stop) => stop()),
    );
  }

  /**
   * Whether a first pull is yet to end: of the member's own tokens, and of these
   * or, where none is given, of any that are being followed.
   */
  lacks(table: keyof Rows & string, tokens: readonly string[]): boolean {
    const own = this.setup.model.ownTokens(table, this.standing);
    const asked =
      tokens.length > 0 ? tokens : this.engine.puller.askedOf(table);
    const cursors = this.stored.manifest.cursorsOf(table);
    const wants = this.allowed(wantsOf([table], [...own, ...asked]));
    return wants.some(([, token]) => {
      const feed = this.engine.puller.follower.feedOf(table, token);
      return feed?.isFirstPull ? feed.state !== "live" : !cursors.has(token);
    });
  }

  /** Whether what it `lacks` is on its way. */
  isAwaited(table: keyof Rows & string, tokens: readonly string[]): boolean {
    return this.isInReach(table) && this.lacks(table, tokens);
  }

  /** Resolves with null once storage has the change, or with why it has not. */
  save(name: string, payload: unknown): Promise<string | null> {
    const { model, clock, newId } = this.setup;
    const { queue } = this.stored;
    const draft = {
      id: newId(),
      format: model.format,
      name,
      // As storage will give it back, and as the server will get it.
      payload: JSON.parse(JSON.stringify(payload)) as unknown,
      baseVersion: 0,
      deviceId: this.deviceId,
      madeAt: new Date(clock.now()).toISOString(),
    };
    return this.engine.turns.take(() =>
      saveChange(this.engine, { model, queue }, draft),
    );
  }

  /** Tries the server now. Resolves once all is sent that can be for now. */
  wake(): Promise<void> {
    this.engine.puller.wake();
    return this.engine.sender.wake();
  }

  /** Gives one refused change, or every one, a new set of attempts. */
  async retry(id?: string): Promise<void> {
    const { queue } = this.stored;
    const amending = queue.changes
      .filter((change) => id === undefined || change.id === id)
      .filter(({ reason }) => reason !== null && reason !== UNREADABLE)
      .map((change) => {
        this.engine.sender.endRest(change.id);
        return queue.amend(change.id, { attempts: 0 });
      });
    this.statusChanged();
    await Promise.all([...amending, this.wake()]);
  }

  /** Drops a change that the server has refused. Any other may have landed. */
  async discard(id: string): Promise<void> {
    const { queue } = this.stored;
    if (!queue.changes.find((change) => change.id === id)?.reason) return;
    await queue.remove([id]);
    this.engine.sender.nudge();
    await this.engine.merge();
  }

  /** The author has read how this change landed. */
  async dismiss(id: string): Promise<void> {
    const { queue } = this.stored;
    const receipt = queue.changes.find((change) => change.id === id)?.receipt;
    if (!receipt) return;
    await queue.amend(id, { receipt: { ...receipt, notices: [] } });
    this.engine.commitSoon();
    this.statusChanged();
  }

  /** Stores the copy now, and not in a moment. */
  store(): Promise<void> {
    return this.engine.commit();
  }

  /** Drops every row that is not being followed. The queue stays. */
  freeSpace(): Promise<void> {
    this.engine.shelf.trimTo(0);
    return this.store();
  }

  close(): Promise<void> {
    return this.engine.close();
  }

  private allowed(wants: Want[]): Want[] {
    const { model } = this.setup;
    return wants.filter((want) => model.mayFollow(...want, this.standing));
  }

  private isInReach(table: string): boolean {
    const { sender, puller } = this.engine;
    const isInTouch = ["connecting", "online"].includes(sender.connection);
    return isInTouch && !puller.isRefused(table);
  }

  private statusChanged(): void {
    this.isStatusStale = true;
    tellEach(this.watchers, undefined);
  }
}
