import { Failure } from "../../Failure";
import { originOf } from "../Exif";
import { PhotoQueue, countUnsentPhotos } from "../PhotoQueue";
import { PhotoSender } from "../PhotoSender";

const OWNER = { userId: "ana", workspaceId: "north" };
let values, cache, documents, time, link, queue, sender;

const store = {
  getAllKeys: async () => [...values.keys()],
  multiGet: async (keys) => keys.map((key) => [key, values.get(key)]),
  setItem: async (key, value) => void values.set(key, value),
  removeItem: async (key) => void values.delete(key),
};
const files = {
  keep: async (uri, name) => void documents.set(name, cache.get(uri)),
  read: async (name) => documents.get(name) ?? null,
  cache: async (name) => void cache.set(name, documents.get(name)),
  remove: async (name) => void documents.delete(name),
};

function launch(owner = OWNER) {
  queue = new PhotoQueue(store, files, owner);
  sender = new PhotoSender(queue, () => new Date(time));
}
async function add(...ids) {
  for (const id of ids) {
    cache.set(id, `pixels of ${id}`);
    const photo = {
      id,
      pinId: "pin",
      authorId: "ana",
      tag: "roof",
      caption: "",
    };
    const origin = originOf({}, new Date(time++));
    await queue.add({ ...photo, ...origin }, { full: id, thumbnail: id });
  }
}
async function drain(times = 1) {
  for (let done = 0; done < times; done++) {
    time += 60_000;
    await sender.drain(link);
  }
}
const sent = () => link.upload.mock.calls.map(([{ id }]) => id);
const states = () => queue.photos.getState().map((photo) => photo.uploadState);

beforeEach(() => {
  [values, cache, documents] = [new Map(), new Map(), new Map()];
  time = Date.parse("2026-05-04T15:00:00Z");
  const call = () => jest.fn().mockResolvedValue();
  link = {
    upload: call(),
    probe: call(),
    relabel: call(),
    withdraw: call(),
    isEarly: () => false,
  };
  launch();
});

test("F13: five photos upload after the cache is emptied and the app restarts", async () => {
  await add("a", "b", "c", "d", "e");
  cache.clear();
  launch();
  await Promise.all([drain(), drain(), drain()]);
  expect(sent()).toEqual(["a", "b", "c", "d", "e"]);
  expect(link.upload.mock.calls[4][1].full).toBe("pixels of e");
  expect(await countUnsentPhotos(store, "ana")).toBe(0);
});

test("F13: a file that is truly gone fails and holds up nothing else", async () => {
  await add("a", "b");
  documents.delete("a-full.jpg");
  await drain();
  expect(states()).toEqual(["failed", "uploaded"]);
  expect(queue.find("a").reason).toBe("photo_gone");
});

test("five refusals, spaced apart, fail a photo until Retry", async () => {
  await add("a");
  link.upload.mockRejectedValue(new Failure("server_error"));
  await drain();
  await sender.drain(link);
  expect(sent()).toHaveLength(1);
  await drain(9);
  launch();
  await drain();
  expect([sent().length, states()]).toEqual([5, ["failed"]]);

  link.upload.mockResolvedValue();
  await queue.retry();
  await sender.drain(link);
  expect(states()).toEqual(["uploaded"]);
});

test.each([
  "offline",
  "timed_out",
  "server_down",
  "signed_out",
  "not_member",
  "paused",
])("%s with the server out of reach costs no attempt", async (reason) => {
  await add("a");
  link.upload.mockRejectedValue(new Failure(reason));
  link.probe.mockRejectedValue(new Failure(reason));
  await drain(9);
  expect(queue.find("a")).toMatchObject({
    uploadState: "queued",
    attempts: 0,
  });
});

test("time-outs count while the server otherwise answers", async () => {
  await add("a");
  link.upload.mockRejectedValue(new Failure("timed_out"));
  await drain(5);
  expect(states()).toEqual(["failed"]);
});

test("a photo waits for its pin, and others go ahead", async () => {
  await add("a", "b");
  link.isEarly = ({ id }) => id === "a";
  await drain(9);
  expect(states()).toEqual(["queued", "uploaded"]);
});

test("F10: another user or workspace sends none of a rep's photos", async () => {
  await add("a");
  for (const other of [{ userId: "an" }, { workspaceId: "nor" }]) {
    launch({ ...OWNER, ...other });
    await drain();
  }
  expect(sent()).toEqual([]);
  expect(await countUnsentPhotos(store, "ana")).toBe(1);
});

test("a caption or a deletion made during the upload follows it", async () => {
  await add("a", "b");
  link.upload
    .mockImplementationOnce(() =>
      queue.update("a", { caption: "North slope", isRelabelled: true }),
    )
    .mockImplementationOnce(() => queue.remove("b"));
  await drain();
  expect(link.relabel.mock.calls).toMatchObject([[{ caption: "North slope" }]]);
  expect(link.withdraw.mock.calls).toMatchObject([[{ id: "b" }]]);
  expect([...values.keys()]).toEqual(["photo/ana/north/a"]);
});

test("a full disk is reported and leaves nothing behind", async () => {
  jest.spyOn(files, "keep").mockRejectedValueOnce(new Error("No space"));
  await expect(add("a")).rejects.toMatchObject({ reason: "photo_not_stored" });
  expect([states(), values.size, documents.size]).toEqual([[], 0, 0]);
});

describe("a library picture", () => {
  const NOW = new Date("2026-06-01T12:00:00Z");
  const DateTimeOriginal = "2026:05:04 10:30:00";
  const place = {
    GPSLatitude: 35.5,
    GPSLatitudeRef: "N",
    GPSLongitudeRef: "W",
  };

  test("from iOS keeps its own time and place", () => {
    const exif = { ...place, DateTimeOriginal, GPSLongitude: 97.5 };
    expect(originOf({ ...exif, OffsetTimeOriginal: "-05:00" }, NOW)).toEqual({
      takenAt: "2026-05-04T15:30:00.000Z",
      isDated: true,
      lat: 35.5,
      lng: -97.5,
    });
  });

  test("from Android is read in the phone's zone, its sign applied once", () => {
    const exif = { ...place, DateTimeOriginal, GPSLongitude: -97.5 };
    expect(originOf(exif, NOW)).toMatchObject({
      takenAt: new Date(2026, 4, 4, 10, 30).toISOString(),
      lng: -97.5,
    });
  });

  test.each([
    {},
    {
      DateTimeOriginal: "0000:00:00 00:00:00",
      GPSLatitude: 0,
      GPSLongitude: 0,
    },
  ])("with %j is marked undated and has no place", (exif) => {
    expect(originOf(exif, NOW)).toMatchObject({ isDated: false, lat: null });
  });
});
