import { dequal } from 'dequal';

import { isLocalFile, type NewsForm } from './NewsForm';

interface Versions<Value> {
  /** What both editors started from. */
  base: Value;
  local: Value;
  remote: Value;
}

/**
 * A three-way merge. Where both sides changed a setting, the local one wins. Where both changed the
 * title or the body, the remote text follows the local body, below `separator`.
 */
export function mergeNewsForms(forms: Versions<NewsForm>, separator: string): NewsForm {
  function selectField<Name extends keyof NewsForm>(name: Name): Versions<NewsForm[Name]> {
    return { base: forms.base[name], local: forms.local[name], remote: forms.remote[name] };
  }
  const mergeField = <Name extends keyof NewsForm>(name: Name): NewsForm[Name] =>
    mergeValue(selectField(name));

  const remoteTexts = [selectField('title'), selectField('body')]
    .filter(isConflicting)
    .map(({ remote }) => remote);
  const appendix = remoteTexts.length > 0 ? [separator, ...remoteTexts] : [];

  return {
    title: mergeField('title'),
    body: [mergeField('body'), ...appendix].join('\n\n'),
    images: mergeFiles(selectField('images')),
    attachments: mergeFiles(selectField('attachments')),
    villageIds: mergeField('villageIds'),
    pinned: mergeField('pinned'),
    pinnedUntil: mergeField('pinnedUntil'),
    isUrgent: mergeField('isUrgent'),
    urgentUntil: mergeField('urgentUntil'),
    sendPush: mergeField('sendPush'),
    isScheduled: mergeField('isScheduled'),
    publishAt: mergeField('publishAt'),
  };
}

/** A copy for a new item. Stored files belong to the original, so only local ones are kept. */
export function detachNewsForm(form: NewsForm): NewsForm {
  return {
    ...form,
    images: form.images.filter(isLocalFile),
    attachments: form.attachments.filter(isLocalFile),
  };
}

function mergeValue<Value>({ base, local, remote }: Versions<Value>): Value {
  return dequal(local, base) ? remote : local;
}

function isConflicting({ base, local, remote }: Versions<string>): boolean {
  return local !== base && remote !== base && local !== remote;
}

/** The server has deleted the files that the remote side removed, so they cannot be kept. */
function mergeFiles<File extends { id: string }>(versions: Versions<File[]>): File[] {
  const containsFile = (files: File[], { id }: File): boolean => files.some(file => file.id === id);
  const { base, remote } = versions;
  const keptFiles = mergeValue(versions).filter(
    file => containsFile(remote, file) || isLocalFile(file),
  );
  const addedFiles = remote.filter(
    file => !containsFile(base, file) && !containsFile(keptFiles, file),
  );
  return [...keptFiles, ...addedFiles];
}
