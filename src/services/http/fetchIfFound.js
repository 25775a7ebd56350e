/** Resolves to the body of GET `path`, or to null after `not_found`. */
export async function fetchIfFound(httpClient, path, params) {
  try {
    return (await httpClient.get(path, { params })).data;
  } catch (error) {
    if (error.code === 'not_found') {
      return null;
    }
    throw error;
  }
}
