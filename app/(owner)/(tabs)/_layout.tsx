import {Tabs} from 'expo-router/js-tabs';
import type {ReactNode} from 'react';

import {AccessGuard} from '@/components/permission/AccessGuard';
import {TabBar} from '@/components/root/TabBar';

export default function TabsLayout(): ReactNode {
  return (
    <Tabs
      tabBar={props => <TabBar {...props} />}
      screenOptions={{headerShown: false}}
      screenLayout={({children, options}) => (
        <AccessGuard title={options.title ?? ''}>{children}</AccessGuard>
      )}
    >
      <Tabs.Screen name="index" options={{title: 'Calendar'}} />
      <Tabs.Screen name="map" options={{title: 'Map'}} />
      <Tabs.Screen name="library" options={{title: 'Library'}} />
      <Tabs.Screen name="albums" options={{title: 'Albums'}} />
      <Tabs.Screen name="settings" options={{title: 'Settings'}} />
    </Tabs>
  );
}
