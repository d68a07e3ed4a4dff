import type {BottomTabBarProps} from 'expo-router/js-tabs';
import type {LucideIcon} from 'lucide-react-native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import GalleryVerticalEnd from 'lucide-react-native/icons/gallery-vertical-end';
import Images from 'lucide-react-native/icons/images';
import MapIcon from 'lucide-react-native/icons/map';
import Settings from 'lucide-react-native/icons/settings';
import type {ReactNode} from 'react';
import {Animated} from 'react-native';

import {Toolbar} from '@/components/common/Toolbar';
import {ToolbarButton} from '@/components/common/ToolbarButton';

const ICONS_BY_ROUTE_NAME: Record<string, LucideIcon> = {
  index: CalendarDays,
  map: MapIcon,
  library: Images,
  albums: GalleryVerticalEnd,
  settings: Settings,
};

export function TabBar({
  state,
  descriptors,
  emitter,
  navigateToTab,
}: BottomTabBarProps): ReactNode {
  function selectTab(routeKey: string, isSelected: boolean): void {
    // On the selected tab, this event pops its stack or scrolls it to the top.
    emitter.emit({type: 'tabPress', target: routeKey, canPreventDefault: true});
    if (!isSelected) {
      navigateToTab(routeKey);
    }
  }

  // A screen hides the bar through this option, as with the default tab bar.
  const {tabBarStyle} = descriptors[state.routes[state.index].key].options;

  return (
    <Animated.View style={tabBarStyle}>
      <Toolbar role="tablist">
        {state.routes.map((route, routeIndex) => {
          const isSelected = routeIndex === state.index;
          return (
            <ToolbarButton
              key={route.key}
              role="tab"
              aria-selected={isSelected}
              label={descriptors[route.key].options.title ?? route.name}
              icon={ICONS_BY_ROUTE_NAME[route.name]}
              color={isSelected ? 'accent' : 'textSecondary'}
              onPress={() => selectTab(route.key, isSelected)}
            />
          );
        })}
      </Toolbar>
    </Animated.View>
  );
}
