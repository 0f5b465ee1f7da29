import { useContainer } from '../../../hooks/useContainer';
import { useSnapshot } from '../../../hooks/useSnapshot';
import type { DirectoryData } from '../../../stores/directory/createDirectory';
import type { SyncStatus } from '../../../stores/directory/createSnapshotCache';

/** `ManagedDirectoryScreen` loads the data, and stays mounted below the screens that it opens. */
export function useFullDirectory(): DirectoryData & SyncStatus {
  return useSnapshot(useContainer().portalEditing.fullDirectory);
}
