import { ApiError } from '../server/src/http/ApiError.js';

const TOKEN_PATTERN = /^dev:(.{1,255})$/;

/** Accepts the identity token `dev:<subject>`. */
export const fakeIdentityVerifier = {
  async verifyIdentityToken({ identityToken }) {
    const subject = identityToken.match(TOKEN_PATTERN)?.[1];
    if (!subject) {
      throw new ApiError('identity_token_invalid', 'identityToken must be dev:<subject>');
    }
    return subject;
  },
};
