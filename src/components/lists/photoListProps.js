/**
 * The FlatList props of a list of members' photos. Each mounted row downloads one, so rows mount
 * within half a screen of the viewport instead of the default ten screens.
 */
export const PHOTO_LIST_PROPS = { initialNumToRender: 6, maxToRenderPerBatch: 3, windowSize: 2 };
