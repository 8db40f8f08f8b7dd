/** Browser tests set this localStorage key to point the preview at a server of their own. */
export const API_URL_STORAGE_KEY = 'preview.apiUrl';
