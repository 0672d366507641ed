import type { NewPhoto } from "@hailstep/domain";
import { v4 as newId } from "uuid";
import { Failure } from "../Failure";
import type { PhotoQueue } from "./PhotoQueue";
import type { Picture } from "./Picker";
import { shrink } from "./Shrink";

/** Queues each picture that it can, and gives why it could not the others. */
export async function queuePictures(
  queue: PhotoQueue,
  pictures: readonly Picture[],
  { pinId, tag, authorId }: Pick<NewPhoto, "pinId" | "tag" | "authorId">,
): Promise<Failure[]> {
  const failures: Failure[] = [];
  for (const { uri, ...origin } of pictures) {
    try {
      const full = (await shrink(uri, "full")).uri;
      const thumbnail = (await shrink(full, "thumbnail")).uri;
      await queue.add(
        { ...origin, id: newId(), pinId, authorId, tag, caption: "" },
        { full, thumbnail },
      );
    } catch (error) {
      const isWorded = error instanceof Failure;
      failures.push(isWorded ? error : new Failure("photo_unreadable"));
    }
  }
  return failures;
}
