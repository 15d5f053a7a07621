import { Share } from 'react-native';

import { shareSheetGateway } from './shareSheet';
import { files } from './testing/fileSystemMock';

const mockSaveDocuments = jest.fn();

jest.mock('@dr.pogodin/react-native-fs', () =>
  require('./testing/fileSystemMock'),
);
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: error => 'code' in error,
  saveDocuments: options => mockSaveDocuments(options),
}));

const FILE = {
  fileName: 'nearish data.json',
  mimeType: 'application/json',
  content: '{"name":"João"}',
};

test('shares text', async () => {
  const share = jest
    .spyOn(Share, 'share')
    .mockResolvedValue({ action: 'sharedAction' });

  await shareSheetGateway.shareText('Follow me');

  expect(share).toHaveBeenCalledWith({ message: 'Follow me' });
});

test('saves the content under the file name', async () => {
  let savedContent;
  mockSaveDocuments.mockImplementation(async ({ sourceUris }) => {
    savedContent = files.get(decodeURI(new URL(sourceUris[0]).pathname));
    return [{ error: null }];
  });

  expect(await shareSheetGateway.saveFile(FILE)).toBe(true);
  expect(savedContent).toBe(FILE.content);
  expect(mockSaveDocuments.mock.lastCall[0].fileName).toBe(FILE.fileName);
});

test('resolves to false and leaves no copy on cancellation', async () => {
  mockSaveDocuments.mockRejectedValue({ code: 'OPERATION_CANCELED' });

  expect(await shareSheetGateway.saveFile(FILE)).toBe(false);
  expect(files.size).toBe(0);
});

test('rejects when the destination cannot be written', async () => {
  mockSaveDocuments.mockResolvedValue([{ error: 'No space left' }]);

  await expect(shareSheetGateway.saveFile(FILE)).rejects.toThrow(
    'No space left',
  );
});
