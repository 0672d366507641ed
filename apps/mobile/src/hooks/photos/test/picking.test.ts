import { act, renderHook, waitFor } from "@testing-library/react-native";
import { Directory, Paths } from "expo-file-system";
import * as ImagePicker from "expo-image-picker";
import { photoServices } from "../../../device/Photos";
import { en } from "../../../i18n/locales/en";
import { photoLane } from "../../../lib/photos";
import { useFeedback } from "../../../stores";
import { useAddPhotos } from "../useAddPhotos";
import { useInterruptedPick } from "../useInterruptedPick";

let mockServices, mockMember;
const mockNavigation = { navigate: jest.fn() };

jest.mock("../../useServices", () => ({ useServices: () => mockServices }));
jest.mock("../../sync", () => ({ useMember: () => mockMember }));
jest.mock("../../sync/useMember", () => ({ useMember: () => mockMember }));
jest.mock("../../../lib/firebase/Calls", () => ({}));
jest.mock("@react-navigation/native", () => ({
  useNavigation: () => mockNavigation,
}));
jest.mock("expo-image", () => ({}));
jest.mock("expo-image-picker");
// A fix that never comes.
jest.mock("../../../lib/Location", () => ({
  findPosition: () => new Promise(() => {}),
}));
// Like the real one, it leaves its result in the cache folder.
jest.mock("../../../lib/photos/Shrink", () => ({
  async shrink(source, size) {
    if (source === "notes.txt") throw new Error("Not a picture");
    const { File, Paths } = require("expo-file-system");
    const file = new File(Paths.cache, "shrunk", `${size}.jpg`);
    file.create({ intermediates: true, overwrite: true });
    file.write("pixels");
    return { uri: file.uri };
  },
}));

const TARGET = { pinId: "roof", tag: "gutter" };
const picked = (...uris) => ({ assets: uris.map((uri) => ({ uri })) });
const queued = () =>
  photoLane(mockServices, mockMember).queue.photos.getState();

async function answer(title) {
  await waitFor(() =>
    expect(useFeedback.getState().question).toMatchObject({ title }),
  );
  await act(async () => useFeedback.getState().question.answer(true));
}
async function open(source, room = 200) {
  const { result } = renderHook(() => useAddPhotos(TARGET, room));
  await act(async () => void result.current.add(source));
}

beforeEach(() => {
  const values = new Map();
  const store = {
    getAllKeys: async () => [],
    multiGet: async () => [],
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async (key) => void values.delete(key),
  };
  mockServices = { ...photoServices, store, now: () => new Date() };
  mockMember = {
    userId: "ana",
    workspaceId: expect.getState().currentTestName,
  };
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({
    granted: true,
  });
  ImagePicker.launchCameraAsync.mockReturnValue(new Promise(() => {}));
});

test("F13, F14: a photo is kept outside the cache at once, with no place where no fix came", async () => {
  ImagePicker.launchCameraAsync.mockResolvedValue(picked("shot.jpg"));
  await open("camera");
  expect(queued()).toMatchObject([{ ...TARGET, isDated: true, lat: null }]);
  new Directory(Paths.cache, "shrunk").delete();
  const name = `${queued()[0].id}-full.jpg`;
  expect(await photoServices.photoFiles.read(name)).toBe(btoa("pixels"));
});

test("F12: the picture of a camera that outlived the app goes to its pin", async () => {
  await open("camera");
  ImagePicker.getPendingResultAsync.mockResolvedValue(picked("shot.jpg"));
  renderHook(useInterruptedPick);
  await answer(en.photos.interrupted.recovered);
  expect(queued()).toMatchObject([TARGET]);
  expect(mockNavigation.navigate).toHaveBeenCalledWith("Photos", {
    pinId: "roof",
  });
});

test("the library is offered where the camera is denied", async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({
    granted: false,
  });
  ImagePicker.launchImageLibraryAsync.mockResolvedValue(picked("a", "b"));
  await open("camera");
  await answer(en.photos.cameraDenied.title);
  expect(queued()).toMatchObject([{ isDated: false }, { isDated: false }]);
});

test.each([
  [["a", "notes.txt", "b"], 200, en.codes.photo_unreadable],
  [["a", "b", "c"], 2, en.codes.pin_full],
])("of %j with room for %i, the rest are kept", async (uris, room, why) => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue(picked(...uris));
  await open("library", room);
  expect(queued()).toHaveLength(2);
  expect(useFeedback.getState().toast.text).toBe(`2 of 3 added. ${why}`);
});
