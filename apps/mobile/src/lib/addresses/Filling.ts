import {
  addressBlockBounds,
  cellToken,
  mayCorrect,
  wantsAddress,
} from "@hailstep/domain";
import type { Pin } from "@hailstep/domain";
import { cellsIn } from "@hailstep/geo";
import { Turns } from "@hailstep/sync";
import { compact, noop, uniq } from "es-toolkit";
import type { AppReplica, AppView } from "../sync/Model";
import { blocksAt, lookUpHouse } from "./Lookup";

/**
 * Gives pins their addresses from the book, as either reaches the device. Only
 * a pin's creator and the admins do so, or a whole crew would send the same.
 */
export function fillAddresses(replica: AppReplica): () => void {
  const followed = new Map<string, () => void>();
  let isStopped = false;
  const turns = new Turns();

  function isWanting(pin: Pin): boolean {
    const { membership } = replica.standing;
    return wantsAddress(membership, pin) && mayCorrect(membership, pin);
  }

  async function fill(pin: Pin): Promise<void> {
    const house = await lookUpHouse(replica, pin);
    if (isStopped) return;
    if (house) {
      await replica.save("fillAddress", {
        pinId: pin.id,
        address: house.address,
      });
      return;
    }
    // The pin may lie outside what has been fetched so far.
    for (const block of blocksAt(pin).filter((one) => !followed.has(one))) {
      followed.set(block, replica.follow(["addressCells"], [cellToken(block)]));
    }
  }

  /** The pins are read when their turn comes, so none is filled twice. */
  function look(read: (view: AppView) => readonly Pin[]): void {
    turns
      .take(async () => {
        for (const pin of (await replica.read(read)).filter(isWanting))
          await fill(pin);
      })
      .catch(noop);
  }

  const stops = [
    replica.subscribe("pins", (changed) => {
      const ids = compact([...(changed?.values() ?? [])])
        .filter(isWanting)
        .map(({ id }) => id);
      if (ids.length > 0)
        look((view) => compact(ids.map((id) => view.get("pins", id))));
    }),
    replica.subscribe("addressCells", (changed) => {
      const blocks = compact([...(changed?.values() ?? [])]).map(
        ({ block }) => block,
      );
      const cells = uniq(
        uniq(blocks).flatMap((block) => cellsIn(addressBlockBounds(block))),
      );
      look((view) => (changed ? view.at("pins", cells) : view.all("pins")));
    }),
  ];
  return () => {
    isStopped = true;
    [...stops, ...followed.values()].forEach((stop) => stop());
  };
}
