export function createPremiumExpiry() {
  return (_request, _response, next) => next();
}
