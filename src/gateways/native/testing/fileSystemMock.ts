/** An in-memory mock of @dr.pogodin/react-native-fs, which ships none. */
export const files = new Map<string, string>();

export const DocumentDirectoryPath = '/app/Documents';
export const CachesDirectoryPath = '/app/Caches';

function findPaths(path: string): string[] {
  return [...files.keys()].filter(
    filePath => filePath === path || filePath.startsWith(`${path}/`),
  );
}

function readContent(path: string): string {
  const content = files.get(path);
  if (content === undefined) {
    throw new Error(`ENOENT: ${path}`);
  }
  return content;
}

export const mkdir = jest.fn(async () => {});

export async function exists(path: string): Promise<boolean> {
  return findPaths(path).length > 0;
}

export async function stat(path: string): Promise<{ size: number }> {
  return { size: readContent(path).length };
}

export async function writeFile(path: string, content: string): Promise<void> {
  files.set(path, content);
}

export async function moveFile(uri: string, path: string): Promise<void> {
  const sourcePath = uri.replace('file://', '');
  files.set(path, readContent(sourcePath));
  files.delete(sourcePath);
}

export async function unlink(path: string): Promise<void> {
  if (!(await exists(path))) {
    throw new Error(`ENOENT: ${path}`);
  }
  findPaths(path).forEach(filePath => files.delete(filePath));
}

beforeEach(() => files.clear());
