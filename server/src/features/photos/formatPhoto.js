/** The shape of a photo in every response. `isClear` says which rendition `url` will return. */
export function formatPhoto(photoId, { isClear }) {
  return { id: photoId, url: `/photos/${photoId}`, isClear };
}
