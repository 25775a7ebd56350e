/** The shape of a photo in every response. `isClear` is the result of can_view_clear_photo. */
export function formatPhoto({ id, isClear }) {
  return { id, url: `/photos/${id}`, isClear };
}
