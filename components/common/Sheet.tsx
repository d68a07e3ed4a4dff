import {Portal} from '@gorhom/portal';
import {type ReactNode, use, useEffect, useId, useState} from 'react';

import {ModalRegistrationContext} from '@/components/common/OverlayHost';
import {SheetPanel, type SheetProps} from '@/components/common/SheetPanel';
import {DURATION_MS} from '@/constants/theme';
import {useStores} from '@/hooks/useStores';
import {useSystemBack} from '@/hooks/useSystemBack';
import {ColorSchemeContext, useTheme} from '@/hooks/useTheme';
import {useTimeout} from '@/hooks/useTimeout';

/**
 * A modal sheet. `children` mount when it opens. They update one render late,
 * so the state of a text field belongs in a child component.
 */
export function Sheet(props: SheetProps): ReactNode {
  const {isOpen, onClose} = props;
  const {colorScheme} = useTheme();
  const {toastStore} = useStores();
  const sheetId = useId();
  const registerModal = use(ModalRegistrationContext);
  const [isMounted, setIsMounted] = useState(isOpen);
  if (isOpen && !isMounted) {
    setIsMounted(true);
  }
  const isClosing = isMounted && !isOpen;

  useSystemBack(isOpen, onClose);
  useTimeout(() => setIsMounted(false), isClosing ? DURATION_MS.medium : null);

  useEffect(() => {
    if (isOpen) {
      // An earlier toast would cover the sheet's content.
      toastStore.getState().dismissToast();
      return registerModal?.();
    }
  }, [isOpen, registerModal, toastStore]);

  if (!isMounted) {
    return null;
  }

  // The host lists its portals without keys, so one sheet would inherit the
  // scroll offset and the state of another.
  return (
    <Portal>
      <ColorSchemeContext key={sheetId} value={colorScheme}>
        <SheetPanel {...props} />
      </ColorSchemeContext>
    </Portal>
  );
}
