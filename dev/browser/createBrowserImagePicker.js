function openFileChooser(maxCount) {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = 'image/*,.heic';
  input.multiple = maxCount > 1;
  return new Promise(resolve => {
    input.addEventListener('change', () => resolve([...input.files].slice(0, maxCount)));
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  });
}

/** Stands in for both the photo library and the camera with the browser's file chooser. */
export function createBrowserImagePicker() {
  let failsNextPick = false;

  async function pickFiles(maxCount) {
    if (failsNextPick) {
      failsNextPick = false;
      throw new Error('Simulated image picker failure');
    }
    const files = await openFileChooser(maxCount);
    return files.map(file => ({ uri: URL.createObjectURL(file), uploadPart: file }));
  }

  return {
    pickFromLibrary: pickFiles,
    pickFromCamera: () => pickFiles(1),
    deleteFile: async ({ uri }) => URL.revokeObjectURL(uri),
    controls: {
      title: 'Photo picker',
      actions: {
        'Fail the next photo pick': () => {
          failsNextPick = true;
        },
      },
    },
  };
}
