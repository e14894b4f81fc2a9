import { createFakeFiles } from './fake-files';

test('appends text and keeps a byte order mark', async () => {
  const { cache } = createFakeFiles();

  await cache.writeText('a.csv', '\uFEFFé');
  await cache.writeText('a.csv', '🚚', { append: true });

  expect(await cache.readText('a.csv')).toBe('\uFEFFé🚚');
  expect(await cache.readBase64('a.csv')).toBe('77u/w6nwn5qa');
});

test('leaves a truncated file after a failed write', async () => {
  const { data, faults } = createFakeFiles();
  faults.failAtWrite(1);

  await expect(data.writeText('a.json', 'abcdef')).rejects.toThrow('no space left');

  expect(await data.readText('a.json')).toBe('abc');
});
