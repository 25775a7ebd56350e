const STATUS_BY_VERB = { Deny: 'denied', Block: 'blocked', Grant: 'granted' };

/** Grants both permissions until a simulation, such as "Block camera permission", changes one. */
export function createBrowserPermissions() {
  const statuses = { camera: 'granted', location: 'granted' };

  const actions = {};
  for (const name of Object.keys(statuses)) {
    for (const [verb, status] of Object.entries(STATUS_BY_VERB)) {
      actions[`${verb} ${name} permission`] = () => {
        statuses[name] = status;
      };
    }
  }

  return {
    checkPermission: async name => statuses[name],
    requestPermission: async name => statuses[name],
    /** Acts as a member who allows both permissions in the system settings. */
    async openSettings() {
      statuses.camera = 'granted';
      statuses.location = 'granted';
    },
    controls: { title: 'Permissions', actions },
  };
}
