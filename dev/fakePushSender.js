/** Creates a push sender that records each `{token, payload}` in `sentPushes`. */
export function createFakePushSender() {
  const sentPushes = [];
  return {
    sentPushes,
    async sendPush(token, payload) {
      sentPushes.push({ token, payload });
    },
  };
}
