import type { MutedUser } from '../../services/api/generated';
import type { Board } from '../board/createBoard';
import type { Core } from '../createCore';
import type { Notifications } from '../notifications/createNotifications';

const EXPORT_FILE_NAME = 'export/belfry-my-data.json';

/** Unless noted, each rejects with the API's error. */
export interface Profile {
  /** Also detaches the device from the account. It signs out even without a connection. */
  signOut: () => Promise<void>;
  deleteAccount: () => Promise<void>;
  /** Opens the share sheet with a JSON file of all that the server holds on the user. */
  shareData: () => Promise<void>;
  listMutedAuthors: () => Promise<MutedUser[]>;
  unmuteAuthor: (authorId: string) => Promise<void>;
}

export function createProfile(
  { account, adapters, api, lifecycle, session }: Core,
  board: Board,
  notifications: Notifications,
): Profile {
  // The receiving app may read the file after the share sheet has closed, so it is removed later.
  const removeExport = (): Promise<void> => adapters.files.remove(EXPORT_FILE_NAME);
  lifecycle.signOut.subscribe(removeExport);

  return {
    async signOut() {
      // Without the id, the next registration detaches the device.
      const deviceId = await notifications.findDeviceId().catch(() => undefined);
      await account.signOut({ deviceId });
    },
    async deleteAccount() {
      const userId = session.getState().user?.id;
      await account.deleteAccount();
      const { items, removeItems } = board.posts.getState();
      const ownPosts = Object.values(items).filter(post => post.authorId === userId);
      removeItems(ownPosts.map(post => post.id));
      void board.thumbnails.getState().sync();
    },
    async shareData() {
      const { data } = await api.exportMe();
      await adapters.files.writeText(EXPORT_FILE_NAME, JSON.stringify(data, null, 2));
      await adapters.share.shareFile(EXPORT_FILE_NAME, 'application/json');
    },
    listMutedAuthors: async () => (await api.listMutedUsers()).data.items,
    async unmuteAuthor(authorId) {
      await api.unmuteUser({ path: { id: authorId } });
    },
  };
}
