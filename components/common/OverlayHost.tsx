import {PortalProvider} from '@gorhom/portal';
import {createContext, type ReactNode, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {SafeAreaProvider} from 'react-native-safe-area-context';

type ModalRegistration = () => () => void;

/** Hides the host's screen from screen readers until the result is called. */
export const ModalRegistrationContext = createContext<ModalRegistration | null>(
  null,
);

/**
 * Draws the sheets and other `Portal`s of one full-window screen above it. Each
 * such screen has its own, and its own insets, because iOS presents a modal
 * outside the root view.
 */
export function OverlayHost({
  children,
  toast,
}: {
  children: ReactNode;
  toast?: ReactNode;
}): ReactNode {
  const [modalCount, setModalCount] = useState(0);

  function registerModal(): () => void {
    setModalCount(count => count + 1);
    return () => setModalCount(count => count - 1);
  }

  return (
    <ModalRegistrationContext value={registerModal}>
      <SafeAreaProvider style={styles.container}>
        {/* A sheet hides its siblings from VoiceOver, so the toast is not one. */}
        <View collapsable={false} style={styles.container}>
          <PortalProvider>
            <View
              aria-hidden={modalCount > 0}
              collapsable={false}
              style={styles.container}
            >
              {children}
            </View>
          </PortalProvider>
        </View>
        {toast}
      </SafeAreaProvider>
    </ModalRegistrationContext>
  );
}

const styles = StyleSheet.create({container: {flex: 1, overflow: 'hidden'}});
