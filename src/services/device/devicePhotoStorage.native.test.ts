import { Directory, File, Paths } from "expo-file-system";
import { ImageManipulator } from "expo-image-manipulator";

import { devicePhotoStorage } from "./devicePhotoStorage";

jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: "jpeg" },
}));

const PATH = "photos/a.jpg";

function pickImage(width: number, height: number) {
  const source = new File(Paths.cache, "picked.heic");
  source.write("original");
  const image = {
    width,
    height,
    release: jest.fn(),
    saveAsync: jest.fn(async () => {
      const encoded = new File(Paths.cache, "encoded.jpg");
      encoded.write("jpeg");
      return { uri: encoded.uri };
    }),
  };
  const context = { renderAsync: async () => image, resize: jest.fn().mockReturnThis(), release: jest.fn() };
  jest.mocked(ImageManipulator.manipulate).mockReturnValue(context as never);
  return { source, image, context };
}

afterEach(() => {
  const directory = new Directory(Paths.document, "photos");
  if (directory.exists) {
    directory.delete();
  }
});

describe("importImage", () => {
  test.each([
    [4032, 3024, [[{ width: 1600 }]]],
    [3024, 4032, [[{ height: 1600 }]]],
    [1600, 1200, []],
    [300, 200, []],
  ])("a %i by %i image is resized with %j", async (width, height, expectedCalls) => {
    const { source, context } = pickImage(width, height);

    await devicePhotoStorage.importImage(source.uri, PATH);

    expect(context.resize.mock.calls).toEqual(expectedCalls);
  });

  test("stores a re-encoded JPEG even when the image is small", async () => {
    const { source, image } = pickImage(300, 200);

    await devicePhotoStorage.importImage(source.uri, PATH);

    expect(image.saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: "jpeg" }));
    expect(await new File(devicePhotoStorage.getUri(PATH)).text()).toBe("jpeg");
  });

  test("deletes the picker's copy, which contains the location data", async () => {
    const { source } = pickImage(300, 200);

    await devicePhotoStorage.importImage(source.uri, PATH);

    expect(source.exists).toBe(false);
  });

  test("releases the decoded image when encoding fails", async () => {
    const { source, image, context } = pickImage(300, 200);
    image.saveAsync.mockRejectedValue(new Error("No space left"));

    await expect(devicePhotoStorage.importImage(source.uri, PATH)).rejects.toThrow("No space left");

    expect(image.release).toHaveBeenCalled();
    expect(context.release).toHaveBeenCalled();
  });
});

test("base64 is stored as bytes and read back", async () => {
  await devicePhotoStorage.writeBase64(PATH, "/9j/4A==");

  expect(new File(Paths.document, PATH).size).toBe(4);
  expect(await devicePhotoStorage.readBase64(PATH)).toBe("/9j/4A==");
});

test("listPaths gives relative paths", async () => {
  await devicePhotoStorage.writeBase64(PATH, "/9j/4A==");

  expect(await devicePhotoStorage.listPaths()).toEqual([PATH]);
});

test("listPaths is empty before the first photo", async () => {
  expect(await devicePhotoStorage.listPaths()).toEqual([]);
});

test("a removed photo reads as undefined", async () => {
  await devicePhotoStorage.writeBase64(PATH, "/9j/4A==");

  await devicePhotoStorage.remove(PATH);

  expect(await devicePhotoStorage.readBase64(PATH)).toBeUndefined();
});

test("removing a missing photo does nothing", async () => {
  await expect(devicePhotoStorage.remove(PATH)).resolves.toBeUndefined();
});
