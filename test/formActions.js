import { fireEvent, screen, waitFor } from '@testing-library/react-native';

export async function enterText(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Waits until the request at `requestIndex` is the last one to `route`, and resolves to its body. */
export async function waitForRequestBody({ api }, route, requestIndex = 0) {
  await waitFor(() => expect(api.getRequests(route)).toHaveLength(requestIndex + 1));
  return api.getRequests(route)[requestIndex].body;
}
