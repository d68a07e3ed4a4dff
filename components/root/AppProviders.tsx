import {StatusBar} from 'expo-status-bar';
import type {ReactNode} from 'react';
import {useColorScheme} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';

import {COLORS} from '@/constants/theme';
import {useAppStartup} from '@/hooks/useAppStartup';
import {ServicesContext} from '@/hooks/useServices';
import {StoresContext} from '@/hooks/useStores';
import {ColorSchemeContext} from '@/hooks/useTheme';
import type {Services} from '@/services/services';

type AppProvidersProps = {services: Services; children: ReactNode};

export function AppProviders({
  services,
  children,
}: AppProvidersProps): ReactNode {
  const {stores, isReady} = useAppStartup(services);
  const colorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';

  return (
    <GestureHandlerRootView
      style={{flex: 1, backgroundColor: COLORS[colorScheme].screenBackground}}
    >
      <StatusBar style="auto" />
      <ServicesContext value={services}>
        <StoresContext value={stores}>
          <ColorSchemeContext value={colorScheme}>
            {isReady && children}
          </ColorSchemeContext>
        </StoresContext>
      </ServicesContext>
    </GestureHandlerRootView>
  );
}
