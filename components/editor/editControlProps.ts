import type {EditAction, ImageEdit} from '@/domain/editor/imageEdit';

/** The props of each group of controls that changes the edit. */
export type EditControlProps = {
  edit: ImageEdit;
  isDisabled: boolean;
  onAction: (action: EditAction) => void;
};
