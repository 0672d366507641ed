import { PHOTO_SIZES, newPhotoSchema } from "@hailstep/domain";
import type { NewPhoto, PhotoSize } from "@hailstep/domain";
import { MAX_ATTEMPTS } from "@hailstep/sync";
import { Failure } from "../Failure";
import type { PhotoQueue, QueuedPhoto } from "./PhotoQueue";
import { photoFileName } from "./Services";

const FIRST_WAIT_MS = 5000;
/** These say nothing of the photo, so they cost it no attempt. */
const PASSING = [
  "offline",
  "server_down",
  "signed_out",
  "not_member",
  "paused",
];

/** The server, and the queue of changes that runs beside the photos. */
export type PhotoLink = {
  upload(photo: NewPhoto, files: Record<PhotoSize, string>): Promise<unknown>;
  /** Any small call to the server. */
  probe(photo: NewPhoto): Promise<unknown>;
  /** Whether it must wait, for its pin or for a paused workspace. */
  isEarly(photo: NewPhoto): boolean;
  relabel(photo: NewPhoto): Promise<void>;
  withdraw(photo: NewPhoto): Promise<void>;
};

function reasonOf(error: unknown): string {
  return error instanceof Failure ? error.reason : "unexpected";
}

function isAnswering(link: PhotoLink, photo: NewPhoto): Promise<boolean> {
  return link.probe(photo).then(
    () => true,
    (error) => ![...PASSING, "timed_out"].includes(reasonOf(error)),
  );
}

/** Uploads one photo at a time, which leaves a slow link room for changes. */
export class PhotoSender {
  private running: Promise<void> | null = null;
  private wasCutOff = false;

  constructor(
    private readonly queue: PhotoQueue,
    private readonly now: () => Date,
  ) {}

  /** Tries each photo that is due. A second caller shares the first one's run. */
  drain(link: PhotoLink): Promise<void> {
    this.running ??= this.run(link).finally(() => (this.running = null));
    return this.running;
  }

  private async run(link: PhotoLink): Promise<void> {
    await this.queue.opened;
    const tried = new Set<string>();
    for (;;) {
      const photo = this.queue.photos
        .getState()
        .find((queued) => !tried.has(queued.id) && this.isDue(queued));
      if (!photo) return;
      tried.add(photo.id);
      if (link.isEarly(photo)) continue;
      // With no signal, asking first saves reading a megabyte on every try.
      if (this.wasCutOff && !(await isAnswering(link, photo))) return;
      this.wasCutOff = false;
      await this.send(photo, link).catch((e) => this.fail(photo, e, link));
    }
  }

  private isDue({ uploadState, attempts, triedAt }: QueuedPhoto): boolean {
    const waited = Math.abs(this.now().getTime() - triedAt);
    const wait = FIRST_WAIT_MS * 2 ** (attempts - 1);
    return uploadState === "queued" && waited >= wait;
  }

  private async send(photo: QueuedPhoto, link: PhotoLink): Promise<void> {
    const { queue } = this;
    const { id } = photo;
    const names = PHOTO_SIZES.map((size) => photoFileName(id, size));
    const [full, thumbnail] = await Promise.all(names.map(queue.files.read));
    if (!full || !thumbnail) {
      return queue.update(id, { uploadState: "failed", reason: "photo_gone" });
    }
    await link.upload(newPhotoSchema.parse(photo), { full, thumbnail });
    await Promise.allSettled(names.map(queue.files.cache));

    const latest = queue.find(id);
    if (!latest) return link.withdraw(photo);
    if (latest.isRelabelled) await link.relabel(latest);
    const triedAt = this.now().getTime();
    await queue.update(id, { uploadState: "uploaded", reason: null, triedAt });
  }

  private async fail(
    photo: QueuedPhoto,
    error: unknown,
    link: PhotoLink,
  ): Promise<void> {
    const reason = reasonOf(error);
    this.wasCutOff =
      PASSING.includes(reason) ||
      (reason === "timed_out" && !(await isAnswering(link, photo)));
    if (this.wasCutOff) return;
    const attempts = photo.attempts + 1;
    await this.queue.update(photo.id, {
      uploadState: attempts < MAX_ATTEMPTS ? "queued" : "failed",
      attempts,
      reason,
      triedAt: this.now().getTime(),
    });
  }
}
