export const MAX_PEEK_ASSET_COUNT = 4;
