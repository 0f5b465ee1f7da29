import { buildDraft, buildPickedImage, buildPickedVideo } from '../../test/builders/draft';
import { findLimitViolation, findTextProblem, hasContent, toPostInput } from './draft';

const MEGABYTE = 1024 * 1024;
const position = { lat: 49.6184, lng: 10.4172 };

describe('findTextProblem', () => {
  it.each([
    ['whitespace', ' \n ', 'empty'],
    ['2000 characters with whitespace around them', ` ${'a'.repeat(2000)} `, undefined],
    ['2000 emoji', '🚧'.repeat(2000), undefined],
    ['2001 characters', 'a'.repeat(2001), 'tooLong'],
  ])('classifies %s', (_name, text, expected) => {
    expect(findTextProblem(text)).toBe(expected);
  });
});

describe('findLimitViolation', () => {
  it.each([
    ['a video of 60 seconds', buildPickedVideo({ durationSeconds: 60 }), undefined],
    ['a video of 61 seconds', buildPickedVideo({ durationSeconds: 61 }), 'videoTooLong'],
    ['a video of 100 MB', buildPickedVideo({ sizeBytes: 100 * MEGABYTE }), undefined],
    ['a video over 100 MB', buildPickedVideo({ sizeBytes: 100 * MEGABYTE + 1 }), 'videoTooLarge'],
    ['an image of 10 MB', buildPickedImage({ sizeBytes: 10 * MEGABYTE }), undefined],
    ['an image over 10 MB', buildPickedImage({ sizeBytes: 10 * MEGABYTE + 1 }), 'imageTooLarge'],
  ])('classifies %s', (_name, file, expected) => {
    expect(findLimitViolation(file)).toBe(expected);
  });
});

describe('hasContent', () => {
  const emptyDraft = { ...buildDraft(), text: '', media: undefined };

  it('counts a pin that the resident has placed', () => {
    expect(hasContent({ ...emptyDraft, pin: { position, source: 'manual' } })).toBe(true);
  });

  it('ignores a pin at the position of the phone', () => {
    expect(hasContent({ ...emptyDraft, pin: { position, source: 'device' } })).toBe(false);
  });
});

describe('toPostInput', () => {
  const pin = { position, source: 'manual' } as const;

  it('trims the text', () => {
    expect(toPostInput(buildDraft({ text: ' Pothole\n' }), 'media').text).toBe('Pothole');
  });

  it('sends the pin of a report', () => {
    expect(toPostInput(buildDraft({ pin }), 'media').location).toEqual(position);
  });

  it('sends no location for a pin that has not been placed', () => {
    expect(toPostInput(buildDraft({ pin: undefined }), 'media').location).toBeUndefined();
  });

  it('sends no location once the category is no report category', () => {
    expect(toPostInput(buildDraft({ pin, category: 'jobs' }), 'media').location).toBeUndefined();
  });
});
