import {useWindowDimensions} from 'react-native';

import {getWindowLayout, type WindowLayout} from '@/domain/windowLayout';
import {useServices} from '@/hooks/useServices';

export function useWindowLayout(): WindowLayout {
  const {deviceInfo} = useServices();
  return getWindowLayout(useWindowDimensions(), deviceInfo.isTablet);
}
