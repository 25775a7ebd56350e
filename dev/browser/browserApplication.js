import packageManifest from '../../package.json';

export const browserApplication = {
  version: packageManifest.version,
  // Reloading is how the preview receives a newer version.
  openStorePage: async () => window.location.reload(),
};
