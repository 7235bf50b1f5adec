// CommonJS, because app.config.ts also imports this module and Expo does not transpile its imports.

const HTTPS_URL_PATTERN = /^https:\/\/[\w.-]+(:\d+)?\/?$/;

/**
 * Returns the API's origin. A path is an error: Socket.IO would read it as a namespace.
 *
 * @param {string | undefined} value
 * @returns {string}
 */
function parseApiUrl(value = "") {
  if (!HTTPS_URL_PATTERN.test(value)) {
    throw new Error(`EXPO_PUBLIC_API_URL must be an https URL without a path, got "${value}"`);
  }
  return value.replace(/\/$/, "");
}

module.exports = { parseApiUrl };
