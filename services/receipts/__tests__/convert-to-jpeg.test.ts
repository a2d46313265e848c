import { convertToJpeg } from "../convert-to-jpeg";

const mockImage = {
  width: 3000,
  height: 4000,
  saveAsync: jest.fn(),
  release: jest.fn(),
};
const mockContext = {
  renderAsync: async () => mockImage,
  resize: jest.fn().mockReturnThis(),
  crop: jest.fn(),
  release: jest.fn(),
};

jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: () => mockContext },
  SaveFormat: { JPEG: "jpeg" },
}));

function convertToHalfSize(): Promise<string> {
  return convertToJpeg("file:///photo.heic", {
    getOutputSize: ({ width, height }) => ({
      width: width / 2,
      height: height / 2,
    }),
    quality: 0.85,
  });
}

beforeEach(() => jest.clearAllMocks());

test("the output size is computed from the decoded image", async () => {
  mockImage.saveAsync.mockResolvedValue({ uri: "file:///photo.jpg" });

  await convertToHalfSize();

  expect(mockContext.resize).toHaveBeenCalledWith({
    width: 1500,
    height: 2000,
  });
});

test("the crop region is computed from the output size", async () => {
  mockImage.saveAsync.mockResolvedValue({ uri: "file:///photo.jpg" });

  await convertToJpeg("file:///photo.heic", {
    getOutputSize: () => ({ width: 30, height: 40 }),
    getCropRegion: (size) => ({ ...size, originX: 1, originY: 2 }),
    quality: 0.85,
  });

  expect(mockContext.crop).toHaveBeenCalledWith({
    originX: 1,
    originY: 2,
    width: 30,
    height: 40,
  });
});

test("both bitmaps are released when saving fails", async () => {
  mockImage.saveAsync.mockRejectedValue(new Error("The disk is full"));

  await expect(convertToHalfSize()).rejects.toThrow("full");

  expect(mockImage.release).toHaveBeenCalledTimes(2);
});
