import { File, Paths } from 'expo-file-system';

import { createFakeFiles } from '@/dev/fakes/fake-files';

import { deleteTemporaryFile, files } from './files';

// jest-expo backs expo-file-system with the library's own in-memory implementation.
describe.each([
  ['adapter', files.data],
  ['fake', createFakeFiles().data],
])('the %s', (_name, directory) => {
  afterEach(async () => {
    for (const { name } of await directory.listFiles()) await directory.deleteFile(name);
  });

  test('lists nothing before the first write', async () => {
    expect(await directory.listFiles()).toEqual([]);
  });

  test('replaces the content of a file', async () => {
    await directory.writeText('a.txt', 'discarded');
    await directory.writeText('a.txt', 'caf');

    expect(await directory.readText('a.txt')).toBe('caf');
  });

  test('appends to a file', async () => {
    await directory.writeText('a.txt', 'caf');
    await directory.writeText('a.txt', 'é', { append: true });

    expect(await directory.readText('a.txt')).toBe('café');
  });

  test('stores base64 as bytes', async () => {
    await directory.writeBase64('a.png', 'AP8Q');

    expect(await directory.readBase64('a.png')).toBe('AP8Q');
    expect(await directory.listFiles()).toEqual([{ name: 'a.png', byteCount: 3 }]);
  });

  test('lists a name with reserved URI characters as it was written', async () => {
    await directory.writeText('Q #1 50%.pdf', 'a');

    expect(await directory.listFiles()).toEqual([{ name: 'Q #1 50%.pdf', byteCount: 1 }]);
  });

  test('renames a file', async () => {
    await directory.writeText('a.txt', 'a');

    await directory.renameFile('a.txt', 'b.txt');

    expect([await directory.hasFile('a.txt'), await directory.hasFile('b.txt')]).toEqual([
      false,
      true,
    ]);
  });

  test('rejects the read of a missing file', async () => {
    await expect(directory.readText('missing.txt')).rejects.toThrow();
  });

  test('resolves the deletion of a missing file', async () => {
    await expect(directory.deleteFile('missing.txt')).resolves.toBeUndefined();
  });
});

test('deleteTemporaryFile deletes only inside the cache directory', () => {
  const candidates = [new File(Paths.cache, 'a.jpg'), new File(Paths.document, 'a.jpg')];

  for (const file of candidates) {
    file.write('a');
    deleteTemporaryFile(file.uri);
  }

  expect(candidates.map((file) => file.exists)).toEqual([false, true]);
});
