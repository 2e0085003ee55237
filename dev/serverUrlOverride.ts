/** The localStorage key that points a built preview at another server, such as a test's own. */
export const SERVER_URL_STORAGE_KEY = 'tallytent.serverUrl';
