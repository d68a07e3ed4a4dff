import {getFilenameStem} from '@/domain/lock/filenameStem';

it.each([
  ['Vase, 12.5 cm.jpg', 'Vase, 12.5 cm'],
  ['Vase', 'Vase'],
  ['.jpg', '.jpg'],
])('maps filename=%p to %p', (filename, expectedStem) => {
  expect(getFilenameStem(filename)).toBe(expectedStem);
});
