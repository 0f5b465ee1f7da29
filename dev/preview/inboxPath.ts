/** Where the preview server answers with the inbox's messages. */
export const inboxPath = '/inbox.json';
