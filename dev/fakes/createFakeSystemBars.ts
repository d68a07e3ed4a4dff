import type {SystemBars} from '@/services/systemBars';

type FakeSystemBars = SystemBars & {isNavigationBarHidden: () => boolean};

export function createFakeSystemBars(): FakeSystemBars {
  let isHidden = false;

  return {
    isNavigationBarHidden: () => isHidden,
    hideNavigationBar: () => {
      isHidden = true;
      return () => {
        isHidden = false;
      };
    },
  };
}
