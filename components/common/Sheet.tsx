import {Portal} from '@gorhom/portal';
import {type ReactNode, use, useEffect, useState} from 'react';

import {ModalRegistrationContext} from '@/components/common/OverlayHost';
import {SheetPanel, type SheetProps} from '@/components/common/SheetPanel';
import {DURATION_MS} from '@/constants/theme';
import {useSystemBack} from '@/hooks/useSystemBack';
import {ColorSchemeContext, useTheme} from '@/hooks/useTheme';

/**
 * A modal sheet. `children` mount when it opens. They update one render late,
 * so the state of a text field belongs in a child component.
 */
export function Sheet(props: SheetProps): ReactNode {
  const {isOpen, onClose} = props;
  const {colorScheme} = useTheme();
  const registerModal = use(ModalRegistrationContext);
  const [isMounted, setIsMounted] = useState(isOpen);
  if (isOpen && !isMounted) {
    setIsMounted(true);
  }

  useSystemBack(isOpen, onClose);

  useEffect(() => {
    if (isOpen) {
      return registerModal?.();
    }
    if (isMounted) {
      const timeoutId = setTimeout(
        () => setIsMounted(false),
        DURATION_MS.medium,
      );
      return () => clearTimeout(timeoutId);
    }
  }, [isOpen, isMounted, registerModal]);

  if (!isMounted) {
    return null;
  }

  return (
    <Portal>
      <ColorSchemeContext value={colorScheme}>
        <SheetPanel {...props} />
      </ColorSchemeContext>
    </Portal>
  );
}
