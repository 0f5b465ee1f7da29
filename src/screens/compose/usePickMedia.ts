import { useState } from 'react';

import { getMediaLimit } from '../../config/mediaLimits';
import { findLimitViolation, type MediaLimitViolation } from '../../domain/draft';
import { useAction } from '../../hooks/useAction';
import { useContainer } from '../../hooks/useContainer';
import type { MediaPermission, MediaPickResult } from '../../platform/Pickers';

export type MediaSource = 'photo' | 'video' | 'gallery';

export type MediaProblem =
  | { kind: 'denied'; permission: MediaPermission }
  | { kind: MediaLimitViolation | 'unavailable' | 'notStored' };

interface MediaPicking {
  pickMedia: (source: MediaSource) => void;
  /** The source that is open, or whose file is being prepared. */
  activeSource: MediaSource | undefined;
  problem: MediaProblem | undefined;
}

/** Attaches a picked file to the author's draft, if it is within the limits. */
export function usePickMedia(authorId: string): MediaPicking {
  const { adapters, compose } = useContainer();
  const [activeSource, setActiveSource] = useState<MediaSource>();
  const [problem, setProblem] = useState<MediaProblem>();

  const pickers: Record<MediaSource, () => Promise<MediaPickResult>> = {
    photo: () => adapters.mediaPicker.takePhoto(),
    video: () => adapters.mediaPicker.recordVideo(getMediaLimit('videoSeconds')),
    gallery: () => adapters.mediaPicker.pickImageOrVideo(),
  };

  async function attachResult(result: MediaPickResult): Promise<MediaProblem | undefined> {
    if (result.status === 'denied') {
      return { kind: 'denied', permission: result.permission };
    }
    if (result.status !== 'picked') {
      return result.status === 'cancelled' ? undefined : { kind: 'unavailable' };
    }
    const violation = findLimitViolation(result.file);
    if (violation) {
      return { kind: violation };
    }
    try {
      await compose.drafts.getState().attachMedia(authorId, result.file);
      return undefined;
    } catch {
      return { kind: 'notStored' };
    }
  }

  const { run } = useAction(async (source: MediaSource) => {
    setProblem(undefined);
    setActiveSource(source);
    setProblem(await attachResult(await pickers[source]()));
    setActiveSource(undefined);
  });

  return { pickMedia: run, activeSource, problem };
}
