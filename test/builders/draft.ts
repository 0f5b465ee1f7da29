import type { CompleteDraft } from '../../src/domain/draft';
import type { PickedImage, PickedVideo } from '../../src/platform/Pickers';
import { buildId } from './buildId';

export function buildDraft(overrides: Partial<CompleteDraft> = {}): CompleteDraft {
  return {
    authorId: buildId(),
    idempotencyKey: buildId(),
    category: 'defect',
    text: 'Deep pothole',
    media: { type: 'image', fileName: 'drafts/photo.jpg', mimeType: 'image/jpeg' },
    ...overrides,
  };
}

export function buildPickedImage(overrides: Partial<PickedImage> = {}): PickedImage {
  return {
    type: 'image',
    uri: 'file:///cache/photo.jpg',
    fileName: 'photo.jpg',
    mimeType: 'image/jpeg',
    sizeBytes: 400_000,
    width: 2048,
    height: 1536,
    ...overrides,
  };
}

export function buildPickedVideo(overrides: Partial<PickedVideo> = {}): PickedVideo {
  return {
    type: 'video',
    uri: 'file:///cache/video.mp4',
    fileName: 'video.mp4',
    mimeType: 'video/mp4',
    sizeBytes: 5_000_000,
    durationSeconds: 10,
    ...overrides,
  };
}
