/** Calls `handleUpload(request, form)` in place of sending the next selfie. */
function interceptNextSelfieUpload(handleUpload) {
  const { send } = XMLHttpRequest.prototype;
  XMLHttpRequest.prototype.send = function sendOrIntercept(body) {
    if (body instanceof FormData && body.get('mediaType') === 'selfie') {
      XMLHttpRequest.prototype.send = send;
      handleUpload(this, body);
    } else {
      send.call(this, body);
    }
  };
}

function replaceNextUploadPart(name, value) {
  interceptNextSelfieUpload((request, form) => {
    form.set(name, value);
    request.send(form);
  });
}

export const SELFIE_UPLOAD_SIMULATIONS = {
  'Fail the next selfie upload': () =>
    interceptNextSelfieUpload(request => request.dispatchEvent(new ProgressEvent('error'))),
  'Corrupt the next selfie upload': () =>
    replaceNextUploadPart('poseFile', new File(['not an image'], 'frame.jpg')),
  // The server returns the same error for an unknown challenge and an expired one.
  'Expire the pose challenge': () => replaceNextUploadPart('challengeId', crypto.randomUUID()),
};
