import { useContainer } from '../../hooks/useContainer';
import { useSnapshot } from '../../hooks/useSnapshot';
import type { DirectoryData } from '../../stores/directory/createDirectory';
import type { SyncStatus } from '../../stores/directory/createSnapshotCache';

export function useDirectory(): DirectoryData & SyncStatus {
  return useSnapshot(useContainer().directory);
}
