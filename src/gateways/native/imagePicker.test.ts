import { launchCamera, launchImageLibrary } from 'react-native-image-picker';

import { imagePickerGateway } from './imagePicker';
import { files, mkdir } from './testing/fileSystemMock';
import { setPlatform } from './testing/platform';

jest.mock('@dr.pogodin/react-native-fs', () =>
  require('./testing/fileSystemMock'),
);
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));

const DIRECTORY = '/app/Documents/picked-images';

function buildResponse(...types) {
  return {
    assets: types.map((type, index) => {
      files.set(`/app/tmp/${index}`, 'bytes');
      return { uri: `file:///app/tmp/${index}`, type };
    }),
  };
}

async function pickImage(type = 'image/jpeg') {
  launchImageLibrary.mockResolvedValue(buildResponse(type));
  const [image] = await imagePickerGateway.pickImages(4);
  return image;
}

test('passes the options that make the library re-encode HEIC', async () => {
  await pickImage();

  expect(launchImageLibrary).toHaveBeenLastCalledWith({
    mediaType: 'photo',
    quality: 0.8,
    maxWidth: 2048,
    maxHeight: 16384,
    assetRepresentationMode: 'compatible',
    selectionLimit: 4,
  });
});

test('moves the image to a directory that is excluded from backups', async () => {
  const image = await pickImage();

  expect([...files.keys()]).toEqual([`${DIRECTORY}/${image.fileName}`]);
  expect(mkdir).toHaveBeenCalledWith(DIRECTORY, {
    NSURLIsExcludedFromBackupKey: true,
  });
});

test.each([
  ['ios', '~/Documents/picked-images'],
  ['android', `file://${DIRECTORY}`],
])('on %s, returns a URI under %s', async (platform, directoryUri) => {
  setPlatform(platform);

  const image = await pickImage();

  expect(image.uri).toBe(`${directoryUri}/${image.fileName}`);
});

test.each([
  ['image/jpg', 'image/jpeg'],
  ['image/heic', 'image/jpeg'],
  ['image/png', 'image/png'],
])('describes an asset labelled %s as %s', async (type, mimeType) => {
  expect(await pickImage(type)).toMatchObject({ mimeType, sizeBytes: 5 });
});

test('returns at most maxCount images', async () => {
  launchImageLibrary.mockResolvedValue(
    buildResponse('image/png', 'image/png', 'image/png'),
  );

  expect(await imagePickerGateway.pickImages(2)).toHaveLength(2);
});

test('returns nothing on cancellation', async () => {
  launchImageLibrary.mockResolvedValue({ didCancel: true });
  launchCamera.mockResolvedValue({ didCancel: true });

  expect(await imagePickerGateway.pickImages(1)).toEqual([]);
  expect(await imagePickerGateway.takeSelfie()).toBeNull();
});

test('takes a selfie with the front camera', async () => {
  launchCamera.mockResolvedValue(buildResponse('image/jpeg'));

  expect(await imagePickerGateway.takeSelfie()).toMatchObject({ sizeBytes: 5 });
  expect(launchCamera.mock.lastCall[0].cameraType).toBe('front');
});

test('rejects with the error code of the library', async () => {
  launchCamera.mockResolvedValue({ errorCode: 'camera_unavailable' });

  await expect(imagePickerGateway.takeSelfie()).rejects.toThrow(
    'camera_unavailable',
  );
});

test('appends the absolute file URI to a form', async () => {
  const image = await pickImage();
  const form = { append: jest.fn() };

  await imagePickerGateway.appendImage(form, 'file', image);

  expect(form.append).toHaveBeenCalledWith('file', {
    uri: `file://${DIRECTORY}/${image.fileName}`,
    name: image.fileName,
    type: 'image/jpeg',
  });
});

test('deletes one image idempotently', async () => {
  const deletedImage = await pickImage();
  const keptImage = await pickImage();

  await imagePickerGateway.deleteImage(deletedImage);
  await imagePickerGateway.deleteImage(deletedImage);

  expect([...files.keys()]).toEqual([`${DIRECTORY}/${keptImage.fileName}`]);
});
