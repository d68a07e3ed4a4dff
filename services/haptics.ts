export type HapticKind = 'selection' | 'longPress' | 'success' | 'error';

export type Haptics = {playHaptic: (kind: HapticKind) => void};
