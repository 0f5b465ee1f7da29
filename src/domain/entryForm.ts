import type { TFunction } from 'i18next';
import { z } from 'zod';

import type {
  ClosedPeriod,
  DirectoryEntry,
  DirectoryEntryInput,
  Location,
  OpeningSlot,
} from '../services/api/generated';
import { zClosedPeriod, zDirectoryEntryInput } from '../services/api/generated/zod.gen';
import { createEventSchema, toEventFormValues, type EventFormValues } from './eventForm';
import { hasOverlappingSlots } from './openingSlots';
import type { TimeZone } from './wallClock';

export interface EntryFormValues {
  categoryId: string;
  name: string;
  description: string;
  phone: string;
  email: string;
  website: string;
  address: string;
  location: Location | null;
  openingHours: OpeningSlot[];
  openingHoursText: string;
  closedPeriods: ClosedPeriod[];
  event: EventFormValues;
}

export function toEntryFormValues(
  entry: Partial<DirectoryEntry>,
  timeZone: TimeZone,
): EntryFormValues {
  return {
    categoryId: entry.categoryId ?? '',
    name: entry.name ?? '',
    description: entry.description ?? '',
    phone: entry.phone ?? '',
    email: entry.email ?? '',
    website: entry.website ?? '',
    address: entry.address ?? '',
    location: entry.location ?? null,
    openingHours: entry.openingHours ?? [],
    openingHoursText: entry.openingHoursText ?? '',
    closedPeriods: entry.closedPeriods ?? [],
    event: toEventFormValues(entry.event, timeZone),
  };
}

/** The formats of `phone`, `email` and `website` are the server's rules, shown at their fields. */
export function createEntrySchema(
  t: TFunction,
  timeZone: TimeZone,
): z.ZodType<DirectoryEntryInput, EntryFormValues> {
  const text = z.string().trim();
  const fields = zDirectoryEntryInput.shape;
  const closedPeriod = zClosedPeriod.refine(({ from, to }) => to >= from, {
    path: ['to'],
    error: t('directoryEditor.entry.endsBeforeStart'),
  });

  return z.object({
    categoryId: fields.categoryId,
    name: text.pipe(fields.name),
    description: text.pipe(fields.description.unwrap()),
    phone: text.pipe(fields.phone.unwrap()),
    email: text.pipe(fields.email.unwrap()),
    website: text.transform(addMissingScheme).pipe(fields.website.unwrap()),
    address: text.pipe(fields.address.unwrap()),
    location: fields.location
      .unwrap()
      .nullable()
      .transform(location => location ?? undefined),
    openingHours: fields.openingHours
      .unwrap()
      .refine(slots => !hasOverlappingSlots(slots), t('directoryEditor.hours.overlap')),
    openingHoursText: text.pipe(fields.openingHoursText.unwrap()),
    closedPeriods: z.array(closedPeriod).pipe(fields.closedPeriods.unwrap()),
    event: createEventSchema(t, timeZone),
  });
}

function addMissingScheme(website: string): string {
  return website === '' || /^[a-z]+:/i.test(website) ? website : `https://${website}`;
}
