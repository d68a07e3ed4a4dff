import type {ComponentProps, ReactNode} from 'react';
import {
  Pressable,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

export type AppPressableProps = Omit<
  ComponentProps<typeof Pressable>,
  'style'
> & {style?: StyleProp<ViewStyle>};

/** A button with the app's pressed and disabled states. */
export function AppPressable({style, ...props}: AppPressableProps): ReactNode {
  return (
    <Pressable
      role="button"
      {...props}
      style={({pressed}) => [
        style,
        pressed && styles.pressed,
        props.disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: {opacity: 0.65},
  disabled: {opacity: 0.4},
});
