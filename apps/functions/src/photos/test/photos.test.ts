import { MAX_PHOTO_BYTES } from "@hailstep/domain";
import { randomUUID as newId } from "node:crypto";
import { readdir } from "node:fs/promises";
import { removePhotoFiles } from "..";
import { box, refusal, startTestServer } from "../../../test/TestServer";
import { tableRef, workspaceRef } from "../../core";
import { releasePhotoFiles, sweepPhotoFiles } from "../sweepPhotoFiles";
import { JPEG, upload } from "./Uploads";

const DAY_MS = 86_400_000;
let backend, company, rep, pinId;

async function dropPin(phone) {
  const pin = { pinId: newId(), lat: 35.46, lng: -97.51, address: null };
  await phone.save("dropPin", pin);
  return pin.pinId;
}
async function addPhoto(on = pinId) {
  const sent = upload(rep, on);
  await rep.call("uploadPhoto", sent);
  return sent;
}
const table = (name) => tableRef(backend.db, company.id, name);
const files = async () =>
  (await readdir(backend.mediaFolder)).filter((n) => n.includes(company.id));

beforeAll(async () => (backend = await startTestServer()));
beforeEach(async () => {
  company = await backend.addCompany();
  rep = await company.addMember();
  pinId = await dropPin(rep);
});
afterAll(() => backend.stop());

test("F7: a photo sent five times at once is stored once, under the server's keys", async () => {
  const sent = upload(rep, pinId);
  await Promise.all([1, 2, 3, 4, 5].map(() => rep.call("uploadPhoto", sent)));
  const rows = await company.rows("photos");
  expect(rows).toMatchObject([{ ...sent.photo, uploadState: "uploaded" }]);
  expect(rows[0].fileKey).not.toContain(sent.photo.id);
  expect(await company.row("pins", pinId)).toMatchObject({ photoCount: 1 });
  expect(await files()).toHaveLength(2);
});

test("a repeat does not bring back a photo that has been deleted", async () => {
  const sent = await addPhoto();
  await company.owner.save("removePhoto", { pinId, photoId: sent.photo.id });
  await rep.call("uploadPhoto", sent);
  expect(await company.rows("photos")).toEqual([]);
  expect(await company.row("pins", pinId)).toMatchObject({ photoCount: 0 });
});

test("of twelve uploads that race for a pin's last three places, three land", async () => {
  await table("pins").doc(pinId).update({ photoCount: 197 });
  const tries = await Promise.allSettled(
    Array.from({ length: 12 }, () => addPhoto()),
  );
  expect(tries.flatMap(({ reason }) => reason?.reason ?? [])).toEqual(
    Array(9).fill("pin_full"),
  );
  expect(await company.row("pins", pinId)).toMatchObject({ photoCount: 200 });
  expect(await files()).toHaveLength(6);
});

test("a photo of 20 MB is taken, and one byte more is not", async () => {
  const ofSize = (bytes) =>
    upload(rep, pinId, { full: Buffer.concat([JPEG], bytes) });
  await rep.call("uploadPhoto", ofSize(MAX_PHOTO_BYTES));
  await expect(
    rep.call("uploadPhoto", ofSize(MAX_PHOTO_BYTES + 1)),
  ).rejects.toMatchObject(refusal("photo_too_large"));
  expect(await company.rows("photos")).toHaveLength(1);
});

test("what is no whole picture, names a key or is someone else's stores nothing", async () => {
  const page = Buffer.from("<html>Not a roof</html>");
  for (const [more, reason] of [
    [{ full: page }, "photo_unreadable"],
    [{ full: Buffer.concat([JPEG.subarray(0, 20), page]) }, "photo_unreadable"],
    [{ full: JPEG.subarray(0, -200) }, "photo_unreadable"],
    [{ full: Buffer.alloc(0) }, "photo_unreadable"],
    [{ fileKey: "another.jpg" }, "malformed"],
    [{ authorId: company.owner.id }, "signed_out"],
    [{ pinId: await dropPin(company.owner) }, "not_found"],
  ]) {
    await expect(
      rep.call("uploadPhoto", upload(rep, pinId, more)),
    ).rejects.toMatchObject(refusal(reason));
  }
  await workspaceRef(backend.db, company.id).update({ pausedBy: "restore" });
  await expect(addPhoto()).rejects.toMatchObject(refusal("paused"));
  expect(await files()).toEqual([]);
});

test.each([
  [
    "paused",
    () => workspaceRef(backend.db, company.id).update({ pausedBy: "restore" }),
  ],
  [
    "not_member",
    () => table("memberships").doc(rep.id).update({ active: false }),
  ],
])(
  "an upload is refused as %s if that came about while its files were stored",
  async (reason, meanwhile) => {
    jest
      .spyOn(backend.server.mediaStore, "put")
      .mockImplementationOnce(meanwhile);
    await expect(addPhoto()).rejects.toMatchObject(refusal(reason));
    jest.restoreAllMocks();
    expect([await company.rows("photos"), await files()]).toEqual([[], []]);
  },
);

test("one call signs a grid, only for members who may see the pin", async () => {
  const photoIds = [(await addPhoto()).photo.id, (await addPhoto()).photo.id];
  const { urls } = await company.owner.call("signPhotos", { pinId, photoIds });
  expect(Object.keys(urls)).toEqual(photoIds);
  const response = await fetch(urls[photoIds[0]].full);
  expect(Buffer.from(await response.arrayBuffer())).toEqual(JPEG);

  const stranger = await company.addMember();
  await expect(
    stranger.call("signPhotos", { pinId, photoIds }),
  ).rejects.toMatchObject(refusal("not_found"));
  const onOwnPin = { pinId: await dropPin(stranger), photoIds };
  await expect(stranger.call("signPhotos", onOwnPin)).rejects.toMatchObject(
    refusal("not_found"),
  );
  const outsider = backend.phoneOf(await backend.addUser("Sample"), company.id);
  await expect(
    outsider.call("signPhotos", { pinId, photoIds }),
  ).rejects.toMatchObject(refusal("not_member"));
});

test("only its author labels a photo, and only they or an admin delete it", async () => {
  const colleague = await company.addMember();
  await company.addTerritory(box(35, -98, 36, -97), [rep.id, colleague.id]);
  pinId = await dropPin(rep);
  const ref = { pinId, photoId: (await addPhoto()).photo.id };
  const label = { ...ref, tag: "gutter", caption: "Dented" };
  expect([
    await colleague.save("labelPhoto", label),
    await company.owner.save("labelPhoto", label),
    await colleague.save("removePhoto", ref),
    await rep.save("labelPhoto", label),
  ]).toMatchObject([
    ...Array(3).fill({ reason: "not_yours" }),
    { status: "applied" },
  ]);
  expect(await company.rows("photos")).toMatchObject([{ caption: "Dented" }]);
});

describe("a photo's files", () => {
  async function deletePhoto({ photo }) {
    const ref = table("photos").doc(photo.id);
    const before = await ref.get();
    await rep.save("removePhoto", { pinId, photoId: photo.id });
    const after = await ref.get();
    await releasePhotoFiles.run({ before, after }, backend.server);
    return () => ref.set(before.data());
  }
  async function filesAfterSweep() {
    backend.advance(DAY_MS);
    await sweepPhotoFiles.run(backend.server);
    await backend.runJobs();
    return (await files()).length;
  }
  const addBackup = () =>
    table("backups").add({ createdAt: backend.server.now().toISOString() });

  test("outlive it while a backup names them, and no longer", async () => {
    const [deleted, restored] = [await addPhoto(), await addPhoto()];
    const backup = await addBackup();
    await deletePhoto(deleted);
    const restore = await deletePhoto(restored);
    expect(await filesAfterSweep()).toBe(4);

    await restore();
    await backup.delete();
    await addBackup();
    expect(await filesAfterSweep()).toBe(2);
    expect(await company.rows("photoFiles")).toMatchObject([
      { photoId: restored.photo.id, checkAt: null },
    ]);
  });

  test("are swept where the store failed halfway through an upload", async () => {
    const put = jest.spyOn(backend.server.mediaStore, "put");
    put.mockRejectedValueOnce(new Error("The store is down"));
    await expect(addPhoto()).rejects.toThrow("The store is down");
    await put.mock.results[1].value;
    put.mockRestore();
    expect(await files()).toHaveLength(1);
    expect(await filesAfterSweep()).toBe(0);
  });

  test("can be removed for one pin, or for the whole workspace", async () => {
    await addPhoto();
    await addPhoto(await dropPin(rep));
    await removePhotoFiles(backend.server, company.id, pinId);
    expect(await files()).toHaveLength(2);
    expect(await removePhotoFiles(backend.server, company.id)).toBe(false);
    expect(await files()).toEqual([]);
  });
});
