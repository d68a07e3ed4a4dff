import {useServices} from '@/hooks/useServices';

export function useLocale(): string {
  return useServices().deviceInfo.locale;
}
