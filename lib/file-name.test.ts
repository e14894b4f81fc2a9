import { createFileName } from './file-name';

test.each([
  ['HC/27/0001', 'HC-27-0001.pdf'],
  ['../Q-0001', 'Q-0001.pdf'],
  ['Receipt #4: 100% Núñez 王?', 'Receipt-4-100-Núñez-王.pdf'],
  ['///', 'document.pdf'],
  ['a'.repeat(200), `${'a'.repeat(60)}.pdf`],
])('names the file of %j safely', (title, expectedName) => {
  expect(createFileName(title, 'pdf')).toBe(expectedName);
});
