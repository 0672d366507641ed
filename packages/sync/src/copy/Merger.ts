import { isEqual } from "es-toolkit";
import { readAll } from "../contract";
import type { Doc, Model, Row, Tombstone } from "../contract";
import type { News } from "../News";
import type { Copy } from "./Copy";
import type { Manifest } from "./Manifest";
import { unlessFaulty } from "./NotLoaded";
import type { Held } from "./Shard";
import type { Shelf } from "./Shelf";

/**
 * Brings the copy into line with what the server says. Each method is safe to
 * repeat, as it must be within the shelf's `resolve`.
 */
export class Merger<Standing> {
  constructor(
    private readonly model: Model<Standing>,
    private readonly manifest: Manifest<Standing>,
    private readonly shelf: Shelf,
    private readonly copy: Copy,
    private readonly news: News,
  ) {}

  /** Takes the documents that a query for these tokens has delivered. */
  take(source: string, tokens: readonly string[], docs: readonly Doc[]): void {
    const takeOne = (doc: Doc): void =>
      source in this.model.tables
        ? this.takeRow(source, tokens, doc)
        : this.takeTombstone(doc as Doc & Tombstone);
    readAll(docs, (doc) => unlessFaulty(() => takeOne(doc), undefined));
  }

  /** Drops, in one step, whatever the member's new standing does not cover. */
  takeStanding(standing: Standing | null): void {
    const { model, manifest } = this;
    const former = manifest.facts.standing;
    const isSameEpoch =
      standing && former && model.epochOf(standing) === model.epochOf(former);
    if (isSameEpoch) {
      this.keepOnly((table, token) => model.mayFollow(table, token, standing));
    } else {
      this.wipe();
    }
    manifest.facts.standing = standing;
  }

  private takeRow(table: string, asked: readonly string[], doc: Doc): void {
    const { format, syncedAt, revision, scopes, ...fields } = doc;
    // Rows that are never deleted are found by their tokens, so they keep them.
    const isPublic = this.model.tables[table]?.deletions === "never";
    const row = (isPublic ? { ...fields, scopes } : fields) as Row;
    const held = this.copy.held(table, row.id);
    const tokens = scopes.filter(
      (token) => asked.includes(token) || held?.tokens.includes(token),
    );
    if (held?.revision !== revision || !isEqual(held.row, row)) {
      this.copy.put(table, { row, revision, tokens });
      this.news.rowChanged(table, row.id);
    } else if (!isEqual(held.tokens, tokens)) {
      this.copy.put(table, { ...held, tokens });
    }
  }

  /**
   * The row as held is out of date. It stays only under tokens that are always
   * followed, which bring its new state. Others bring it back when they resume.
   */
  private takeTombstone({ table, rowId, revision, scopes }: Tombstone): void {
    const { standing } = this.manifest.facts;
    const held = this.copy.held(table, rowId);
    if (!standing || !held || held.revision >= revision) return;
    const own = this.model.ownTokens(table, standing);
    this.narrow(table, held, (t) => own.includes(t) && !scopes.includes(t));
  }

  private narrow(
    table: string,
    held: Held,
    stays: (token: string) => boolean,
  ): void {
    const tokens = held.tokens.filter(stays);
    if (tokens.length === 0) {
      this.copy.remove(table, held.row.id);
      this.news.rowChanged(table, held.row.id);
    } else if (tokens.length < held.tokens.length) {
      this.copy.put(table, { ...held, tokens });
    }
  }

  private keepOnly(stays: (table: string, token: string) => boolean): void {
    const touched = this.manifest
      .allShards()
      .filter(({ table, tokens }) => [...tokens].some((t) => !stays(table, t)));
    readAll(touched, (shard) => this.shelf.rowsOf(shard));

    for (const shard of touched) {
      const { table, place, tokens } = shard;
      tokens.forEach((token) => stays(table, token) || tokens.delete(token));
      for (const { id } of this.shelf.rowsOf(shard).all()) {
        const held = shard.held(id);
        const left = held?.tokens.filter((token) => tokens.has(token)) ?? [];
        if (held && left.length > 0) shard.put({ ...held, tokens: left });
        else shard.remove(id);
      }
      if (shard.rows?.size === 0) this.manifest.shardsOf(table).delete(place);
      this.news.tableChanged(table);
    }
    for (const table of Object.keys(this.model.tables)) {
      const cursors = this.manifest.cursorsOf(table);
      cursors.forEach((_, t) => stays(table, t) || cursors.delete(t));
    }
  }

  private wipe(): void {
    const { manifest } = this;
    manifest.sources.forEach((source) => manifest.cursorsOf(source).clear());
    for (const shard of manifest.allShards()) {
      manifest.forget(shard);
      this.news.tableChanged(shard.table);
    }
  }
}
