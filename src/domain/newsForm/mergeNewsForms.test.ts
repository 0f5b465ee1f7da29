import { buildNewsImage } from '../../../test/builders/news';
import { buildLocalImage, buildNewsForm } from '../../../test/builders/newsForm';
import { detachNewsForm, mergeNewsForms } from './mergeNewsForms';
import type { NewsForm } from './NewsForm';

function mergeChanges(
  local: Partial<NewsForm>,
  remote: Partial<NewsForm>,
  base: Partial<NewsForm> = {},
): NewsForm {
  return mergeNewsForms(
    {
      base: buildNewsForm(base),
      local: buildNewsForm({ ...base, ...local }),
      remote: buildNewsForm({ ...base, ...remote }),
    },
    '---',
  );
}

it('takes each field from the side that changed it', () => {
  const actual = mergeChanges({ title: 'Budget meeting' }, { body: 'At seven.', pinned: true });

  expect(actual).toEqual(
    buildNewsForm({ title: 'Budget meeting', body: 'At seven.', pinned: true }),
  );
});

it('keeps both bodies when both sides changed the body', () => {
  const actual = mergeChanges({ body: 'In the gym.' }, { body: 'At seven.' });

  expect(actual.body).toBe('In the gym.\n\n---\n\nAt seven.');
});

it('keeps the remote title in the body when both sides changed the title', () => {
  const actual = mergeChanges({ title: 'Budget meeting' }, { title: 'Open meeting' });

  expect(actual).toMatchObject({
    title: 'Budget meeting',
    body: 'All are welcome.\n\n---\n\nOpen meeting',
  });
});

it('does not repeat a change that both sides made', () => {
  expect(mergeChanges({ body: 'At seven.' }, { body: 'At seven.' }).body).toBe('At seven.');
});

it('keeps the images that either side added', () => {
  const [localImage, remoteImage] = [buildLocalImage(), buildNewsImage()];

  const actual = mergeChanges({ images: [localImage] }, { images: [remoteImage] });

  expect(actual.images).toEqual([localImage, remoteImage]);
});

it('drops an image that the remote side deleted', () => {
  const [storedImage, localImage] = [buildNewsImage(), buildLocalImage()];

  const actual = mergeChanges(
    { images: [storedImage, localImage] },
    { images: [] },
    { images: [storedImage] },
  );

  expect(actual.images).toEqual([localImage]);
});

it('leaves stored files with the original when it detaches a form', () => {
  const localImage = buildLocalImage();

  const actual = detachNewsForm(buildNewsForm({ images: [buildNewsImage(), localImage] }));

  expect(actual.images).toEqual([localImage]);
});
