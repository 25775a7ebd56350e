const LYON_POSITION = { lat: 45.7578, lng: 4.832 };

/** Reports a position in Lyon, near the seeded members. */
export function createBrowserLocation() {
  let failsNextRequest = false;

  return {
    async findPosition() {
      const position = failsNextRequest ? null : LYON_POSITION;
      failsNextRequest = false;
      return position;
    },
    controls: {
      title: 'Location',
      actions: {
        'Time out the next position request': () => {
          failsNextRequest = true;
        },
      },
    },
  };
}
