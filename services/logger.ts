export type Logger = {logError: (message: string, error: unknown) => void};
