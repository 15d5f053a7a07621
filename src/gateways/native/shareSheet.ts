import { CachesDirectoryPath, writeFile } from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  isErrorWithCode,
  saveDocuments,
} from '@react-native-documents/picker';
import { Share } from 'react-native';

import type { ShareSheetGateway } from '..';
import { deleteIfExists } from './files';

export const shareSheetGateway: ShareSheetGateway = {
  async shareText(text) {
    await Share.share({ message: text });
  },

  async saveFile({ fileName, mimeType, content }) {
    // iOS proposes the source file's name, and ignores the `fileName` option.
    const sourcePath = `${CachesDirectoryPath}/${fileName}`;
    try {
      await writeFile(sourcePath, content, 'utf8');
      const [result] = await saveDocuments({
        sourceUris: [encodeURI(`file://${sourcePath}`)],
        fileName,
        mimeType,
        copy: true,
      });
      if (result.error) {
        throw new Error(`Saving "${fileName}" failed: ${result.error}`);
      }
      return true;
    } catch (error) {
      if (
        isErrorWithCode(error) &&
        error.code === errorCodes.OPERATION_CANCELED
      ) {
        return false;
      }
      throw error;
    } finally {
      await deleteIfExists(sourcePath);
    }
  },
};
