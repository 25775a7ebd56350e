/** Sends the `content` buffer as a photo. `fields` adds or replaces text parts of the form. */
export function uploadPhoto(member, content, fields) {
  const form = new FormData();
  for (const [name, value] of Object.entries({ mediaType: 'photo', ...fields })) {
    form.append(name, value);
  }
  form.append('file', new Blob([content], { type: 'image/jpeg' }), 'photo.jpg');
  return member.http.post('/media', form);
}

/** Resolves to the sorted storage keys of `member`, without their `<userId>/` prefix. */
export async function listStoredFiles(server, { userId }) {
  const keys = [];
  for await (const { key } of server.context.storage.listFiles(`${userId}/`)) {
    keys.push(key.replace(`${userId}/`, ''));
  }
  return keys.sort();
}
