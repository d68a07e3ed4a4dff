export type EditorServices = object;
