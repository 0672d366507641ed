import { File } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { sharingServices } from "../Sharing";

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("expo-file-system", () => ({
  Paths: {},
  Directory: class {
    create() {}
  },
  File: jest.fn(),
}));

test("a download goes on for as long as bytes come, and is given up once they stop", async () => {
  jest.useFakeTimers();
  let download;
  File.downloadFileAsync = (_url, _file, options) =>
    new Promise((_, reject) => {
      download = options;
      options.signal.addEventListener("abort", reject);
    });
  const sharing = sharingServices.share({ name: "backup.json", url: "" });

  for (let beat = 0; beat < 10; beat++) {
    jest.advanceTimersByTime(20_000);
    download.onProgress();
  }
  expect(download.signal.aborted).toBe(false);
  jest.advanceTimersByTime(30_000);
  await expect(sharing).rejects.toMatchObject({ reason: "timed_out" });
  expect(shareAsync).not.toHaveBeenCalled();
});
