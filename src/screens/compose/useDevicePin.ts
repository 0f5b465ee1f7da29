import { useCallback, useEffect, useState } from 'react';

import type { Draft } from '../../domain/draft';
import { useContainer } from '../../hooks/useContainer';
import type { LocateResult } from '../../stores/compose/createDraftStore';

interface DevicePin {
  status: LocateResult | 'locating' | undefined;
  /** Prompts for the permission if it is undetermined. */
  locatePin: () => Promise<void>;
}

/** Moves an unplaced pin to the phone's position by itself, if that needs no permission prompt. */
export function useDevicePin({ authorId, pin }: Draft): DevicePin {
  const { adapters, compose } = useContainer();
  const [status, setStatus] = useState<DevicePin['status']>();
  const isUnplaced = pin === undefined;

  const locatePin = useCallback(async () => {
    setStatus('locating');
    setStatus(await compose.drafts.getState().locatePin(authorId));
  }, [compose, authorId]);

  useEffect(() => {
    if (isUnplaced) {
      void adapters.location.hasPermission().then(isGranted => isGranted && void locatePin());
    }
  }, [adapters, isUnplaced, locatePin]);

  return { status, locatePin };
}
