import {splitIntoStacks} from '@/domain/widget/widgetLayout';

describe('splitIntoStacks', () => {
  it.each([
    ['', []],
    ['a', ['a']],
    ['ab', ['a', 'b']],
    ['abc', ['a', 'bc']],
    ['abcd', ['ab', 'cd']],
    ['abcde', ['a', 'bc', 'de']],
    ['abcdef', ['ab', 'cd', 'ef']],
  ])('splits the tiles %j into %j', (tiles, expectedStacks) => {
    const stacks = splitIntoStacks([...tiles]);

    expect(stacks.map(stack => stack.join(''))).toEqual(expectedStacks);
  });
});
