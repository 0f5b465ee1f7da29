import { buildId } from '../../test/builders/buildId';
import { createI18n } from '../i18n/createI18n';
import { createEntrySchema, toEntryFormValues, type EntryFormValues } from './entryForm';
import type { EventFormValues } from './eventForm';
import { createTimeZone } from './wallClock';

const timeZone = createTimeZone('Europe/Berlin');
const schema = createEntrySchema(createI18n('en').t, timeZone);

function buildValues(overrides: Partial<EntryFormValues> = {}): EntryFormValues {
  const values = toEntryFormValues({ name: 'Bakery Sun', categoryId: buildId() }, timeZone);
  return { ...values, ...overrides };
}

function buildEventValues(overrides: Partial<EventFormValues>): EntryFormValues {
  const event = { ...buildValues().event, isEnabled: true, start: '2027-07-03' };
  return buildValues({ event: { ...event, startTime: '18:00', ...overrides } });
}

function listInvalidPaths(values: EntryFormValues): string[] {
  return schema.safeParse(values).error?.issues.map(issue => issue.path.join('.')) ?? [];
}

describe('the entry form', () => {
  it('requires only a name and a category', () => {
    const actual = listInvalidPaths(buildValues({ name: '  ', categoryId: '' }));

    expect(actual).toEqual(['categoryId', 'name']);
  });

  it.each([
    ['www.example.org', 'https://www.example.org'],
    ['http://example.org', 'http://example.org'],
    ['', ''],
  ])('sends the website "%s" as "%s"', (website, expected) => {
    expect(schema.parse(buildValues({ website })).website).toBe(expected);
  });

  it('refuses overlapping opening hours', () => {
    const openingHours = [
      { weekday: 1, open: '08:00', close: '13:00' },
      { weekday: 1, open: '12:00', close: '18:00' },
    ];

    expect(listInvalidPaths(buildValues({ openingHours }))).toEqual(['openingHours']);
  });

  it('marks the last day of the closed period that ends before it starts', () => {
    const closedPeriods = [
      { from: '2027-08-01', to: '2027-08-01', note: '' },
      { from: '2027-08-10', to: '2027-08-09', note: '' },
    ];

    expect(listInvalidPaths(buildValues({ closedPeriods }))).toEqual(['closedPeriods.1.to']);
  });
});

describe('the event dates of the entry form', () => {
  it('are not sent once the event is switched off', () => {
    expect(schema.parse(buildEventValues({ isEnabled: false })).event).toBeUndefined();
  });

  it("are read in the municipality's time zone", () => {
    const actual = schema.parse(buildEventValues({})).event;

    expect(actual).toEqual({ start: '2027-07-03T16:00:00.000Z', allDay: false });
  });

  it('end on the start date if only an end time is given', () => {
    const actual = schema.parse(buildEventValues({ endTime: '21:00' })).event?.end;

    expect(actual).toBe('2027-07-03T19:00:00.000Z');
  });

  it('ignore the times of an all-day event', () => {
    const actual = schema.parse(buildEventValues({ allDay: true, endTime: '07:00' })).event;

    expect(actual).toEqual({ start: '2027-07-02T22:00:00.000Z', allDay: true });
  });

  it.each<[Partial<EventFormValues>, string]>([
    [{ start: '' }, 'event.start'],
    [{ startTime: '' }, 'event.startTime'],
    [{ endTime: '17:00' }, 'event.endTime'],
    [{ end: '2027-07-04' }, 'event.endTime'],
    [{ end: '2027-07-02', allDay: true }, 'event.end'],
  ])('with %j have an error at %s', (overrides, expected) => {
    expect(listInvalidPaths(buildEventValues(overrides))).toEqual([expected]);
  });

  it('are unchanged by opening and saving an event across a daylight-saving change', () => {
    const expected = {
      start: '2027-03-27T19:00:00.000Z',
      end: '2027-03-28T02:00:00.000Z',
      allDay: false,
    };
    const { event } = toEntryFormValues({ event: expected }, timeZone);

    expect(schema.parse(buildValues({ event })).event).toEqual(expected);
  });
});
