import { randomBytes, randomUUID } from "node:crypto";
import { once } from "node:events";
import { createServer } from "node:http";
import { Readable } from "node:stream";
import { setTimeout as sleep } from "node:timers/promises";
import { startTestServer } from "../../../test/TestServer";
import { createS3MediaStore } from "../S3MediaStore";

let backend;
beforeAll(async () => (backend = await startTestServer()));
afterAll(() => backend.stop());

const statusOf = async (url) => (await fetch(url)).status;
const bytesOf = async (response) => Buffer.from(await response.arrayBuffer());

function keepsTheContract(openStore) {
  const body = randomBytes(2000);
  const contentType = "image/jpeg";
  const newKey = () => `workspaces/sample/photos/${randomUUID()}.jpg`;
  let store, key;
  beforeEach(async () => {
    store = openStore();
    key = newKey();
    await store.put(key, { body, contentType });
  });

  test("a signed address gives the file, whole or in a range", async () => {
    const url = await store.signedUrl(key);
    const whole = await fetch(url);
    expect(whole.headers.get("content-type")).toBe(contentType);
    expect(await bytesOf(whole)).toEqual(body);
    const part = await fetch(url, { headers: { range: "bytes=1990-" } });
    expect(await bytesOf(part)).toEqual(body.subarray(1990));
  });

  test("an unsigned address is refused", async () => {
    const [unsigned] = (await store.signedUrl(key)).split("?");
    expect(await statusOf(unsigned)).toBe(403);
  });

  test("an address with another key, expiry or signature is refused", async () => {
    const other = newKey();
    await store.put(other, { body, contentType });
    const url = await store.signedUrl(key);
    const [otherPath] = (await store.signedUrl(other)).split("?");
    const altered = [
      `${otherPath}?${url.split("?")[1]}`,
      url.replace(/expires=/i, "$&1"),
      url.replace(/(signature=)\w{8}/i, "$1deadbeef"),
    ];
    expect(await Promise.all(altered.map(statusOf))).toEqual([403, 403, 403]);
  });

  test("an expired address is refused", async () => {
    const url = await store.signedUrl(key, 1);
    await sleep(1100);
    expect(await statusOf(url)).toBe(403);
  });

  test("a removed file is gone, and removing it again is no error", async () => {
    await store.remove(key);
    await store.remove(key);
    expect(await statusOf(await store.signedUrl(key))).toBe(404);
  });

  test("a long stream is stored whole, and a broken one not at all", async () => {
    const chunks = Array.from({ length: 6 }, () => randomBytes(1 << 20));
    await store.put(key, { body: Readable.from(chunks), contentType });
    const stored = await bytesOf(await fetch(await store.signedUrl(key)));
    expect(stored.equals(Buffer.concat(chunks))).toBe(true);

    async function* breaking() {
      yield* chunks;
      throw new Error("Cut off");
    }
    const broken = newKey();
    await expect(
      store.put(broken, { body: Readable.from(breaking()), contentType }),
    ).rejects.toThrow("Cut off");
    expect(await statusOf(await store.signedUrl(broken))).toBe(404);
  });
}

describe("on disk", () => keepsTheContract(() => backend.server.mediaStore));

(process.env.MEDIA_URL ? describe : describe.skip)(
  "on the S3 server that MEDIA_URL names",
  () => keepsTheContract(() => createS3MediaStore(process.env)),
);

test("a store that calls a missing file an error, as Google's does, still removes it, but not from a missing bucket", async () => {
  const server = createServer(({ url }, response) => {
    const code = url.startsWith("/photos/") ? "NoSuchKey" : "NoSuchBucket";
    response.writeHead(404, { connection: "close" });
    response.end(`<Error><Code>${code}</Code></Error>`);
  }).listen(0, "127.0.0.1");
  await once(server.unref(), "listening");
  const removeFrom = (MEDIA_BUCKET) =>
    createS3MediaStore({
      MEDIA_URL: `http://127.0.0.1:${server.address().port}`,
      MEDIA_ACCESS_KEY: "sample",
      MEDIA_SECRET_KEY: "sample",
      MEDIA_BUCKET,
    }).remove("gone.jpg");
  await expect(removeFrom("photos")).resolves.toBeUndefined();
  await expect(removeFrom("other")).rejects.toHaveProperty(
    "name",
    "NoSuchBucket",
  );
  server.close();
});
