import {
  DocumentDirectoryPath,
  mkdir,
  moveFile,
  stat,
} from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import {
  type Asset,
  type ImagePickerResponse,
  launchCamera,
  launchImageLibrary,
  type OptionsCommon,
} from 'react-native-image-picker';
import { v4 as generateUuid } from 'uuid';

import type { ImagePickerGateway, LocalImage } from '..';
import { deleteIfExists } from './files';

const DIRECTORY_NAME = 'picked-images';
const DIRECTORY_PATH = `${DocumentDirectoryPath}/${DIRECTORY_NAME}`;

// Together these make the library re-encode every image, HEIC included.
const PICKER_OPTIONS: OptionsCommon = {
  mediaType: 'photo',
  quality: 0.8,
  maxWidth: 2048,
  // A scrolling screenshot of a chat must keep a readable width.
  maxHeight: 16384,
  assetRepresentationMode: 'compatible',
};

function getPath(fileName: string): string {
  return `${DIRECTORY_PATH}/${fileName}`;
}

/**
 * An iOS update moves the app's container, so a stored URI must be relative to
 * it. React Native's image loader expands `~`.
 */
function getDurableUri(fileName: string): string {
  return Platform.OS === 'ios'
    ? `~/Documents/${DIRECTORY_NAME}/${fileName}`
    : `file://${getPath(fileName)}`;
}

/** Moves the asset out of the cache directory, which the system may purge. */
async function storeAsset(asset: Asset): Promise<LocalImage> {
  if (!asset.uri) {
    throw new Error('The image picker returned an asset without `uri`.');
  }
  // `type` is only a label; the server detects the format from the bytes.
  const isPng = asset.type === 'image/png';
  const fileName = `${generateUuid()}.${isPng ? 'png' : 'jpg'}`;
  await mkdir(DIRECTORY_PATH, { NSURLIsExcludedFromBackupKey: true });
  await moveFile(asset.uri, getPath(fileName));
  return {
    uri: getDurableUri(fileName),
    fileName,
    mimeType: isPng ? 'image/png' : 'image/jpeg',
    sizeBytes: (await stat(getPath(fileName))).size,
  };
}

function getAssets(response: ImagePickerResponse): Asset[] {
  if (response.errorCode) {
    throw new Error(
      `The image picker failed with errorCode "${response.errorCode}": ${response.errorMessage}`,
    );
  }
  return response.assets ?? [];
}

export const imagePickerGateway: ImagePickerGateway = {
  async pickImages(maxCount) {
    const response = await launchImageLibrary({
      ...PICKER_OPTIONS,
      selectionLimit: maxCount,
    });
    // Android's fallback document picker ignores `selectionLimit`.
    return Promise.all(getAssets(response).slice(0, maxCount).map(storeAsset));
  },

  async takeSelfie() {
    const response = await launchCamera({
      ...PICKER_OPTIONS,
      cameraType: 'front',
    });
    const [asset] = getAssets(response);
    return asset ? storeAsset(asset) : null;
  },

  async appendImage(form, fieldName, image) {
    form.append(fieldName, {
      uri: `file://${getPath(image.fileName)}`,
      name: image.fileName,
      type: image.mimeType,
    });
  },

  deleteImage: image => deleteIfExists(getPath(image.fileName)),
};
