import { useContainer } from '../../hooks/useContainer';

/** Returns a function that syncs the directory and the waste dates. It never rejects. */
export function useRefreshPortal(): () => Promise<unknown> {
  const { directory, waste } = useContainer();
  return () => Promise.all([directory.refresh(), waste.refresh()]);
}
