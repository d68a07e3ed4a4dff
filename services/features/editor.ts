import type {ImageEditor} from '@/services/imageEditor';

export type EditorServices = {imageEditor: ImageEditor};
