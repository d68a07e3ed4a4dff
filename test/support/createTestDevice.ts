import {createFakeDevice} from '@/dev/fakes/fakeDevice';

function createMemoryStorage(initialItems) {
  const items = new Map(Object.entries(initialItems));
  return {
    getItem: async key => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    removeItem: async key => void items.delete(key),
  };
}

/** A fake device whose system prompts confirm, unless a test mocks `showPrompt`. */
export function createTestDevice({storedItems = {}, ...options} = {}) {
  return createFakeDevice(
    {
      storage: createMemoryStorage(storedItems),
      showPrompt: jest.fn(async prompt => prompt.choices[0]),
      decodeMedia: jest.fn(async uri => ({
        uri,
        width: 1200,
        height: 800,
        durationMs: null,
      })),
    },
    options,
  );
}
