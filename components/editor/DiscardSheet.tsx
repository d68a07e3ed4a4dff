import type {ReactNode} from 'react';

import {Button} from '@/components/common/Button';
import {Sheet} from '@/components/common/Sheet';
import {useGoBack} from '@/hooks/useGoBack';

type DiscardSheetProps = {isOpen: boolean; onClose: () => void};

export function DiscardSheet({isOpen, onClose}: DiscardSheetProps): ReactNode {
  const goBack = useGoBack();

  return (
    <Sheet
      isOpen={isOpen}
      title="Discard this edit?"
      subtitle="Your changes haven't been saved."
      hasCloseButton={false}
      onClose={onClose}
    >
      <Button
        label="Discard"
        variant="destructive"
        size="large"
        onPress={goBack}
      />
      <Button
        label="Keep editing"
        variant="card"
        size="large"
        onPress={onClose}
      />
    </Sheet>
  );
}
