import { screen, userEvent, waitFor } from '@testing-library/react-native';

import {
  buildCategory,
  buildEntry,
  buildSlots,
  buildWasteCollection,
} from '../../../test/builders/directory';
import { createPhone, type Phone } from '../../../test/createPhone';
import { launchApp } from '../../../test/launchApp';
import { API_URL } from '../../../test/servers/createHttpServer';
import { serveDirectory } from '../../../test/servers/serveDirectory';

const shopping = buildCategory();
const events = buildCategory({ key: 'events', title: 'Events' });
const voucher = buildCategory({ key: 'voucher', title: 'Village voucher' });
const waste = buildCategory({ key: 'waste', title: 'Waste disposal' });
const market = buildEntry({
  name: 'Spring market',
  categoryId: events.id,
  event: { start: '2027-01-16T09:00:00Z' },
});

const content = {
  categories: [shopping, events, voucher, waste],
  entries: [
    buildEntry({
      categoryId: shopping.id,
      phone: '0555 0228',
      email: 'hello@example.org',
      openingHours: buildSlots([1], '06:30', '18:00'),
    }),
    buildEntry({
      name: 'Butcher Engel',
      categoryId: shopping.id,
      openingHours: buildSlots([1], '08:00', '18:00'),
      closedPeriods: [{ from: '2027-01-11', to: '2027-01-15', note: 'Renovation' }],
    }),
    market,
    buildEntry({
      name: 'Carol singing',
      categoryId: events.id,
      event: { start: '2027-01-10T17:00:00Z' },
    }),
    buildEntry({
      name: 'Check your balance',
      categoryId: voucher.id,
      website: 'https://voucher.example.org/',
    }),
  ],
  collections: [
    buildWasteCollection(),
    buildWasteCollection({ villageId: 'ashgrove', type: 'glass' }),
  ],
};

const pressButton = async (name: string | RegExp) =>
  userEvent.press(await screen.findByRole('button', { name }));
const pressRadio = async (name: string) =>
  userEvent.press(await screen.findByRole('radio', { name }));

/** Opens the tab, then presses each of `buttonNames` in turn. */
async function openService(
  buttonNames: (string | RegExp)[] = [],
  phone = createPhone(),
): Promise<Phone> {
  serveDirectory(phone.server, content);
  await launchApp(phone);
  await userEvent.press(await screen.findByRole('tab', { name: 'Service' }));
  for (const name of buttonNames) {
    await pressButton(name);
  }
  return phone;
}

it('says that nothing is saved when the first launch is offline', async () => {
  const phone = createPhone();
  phone.setOnline(false);
  await openService([], phone);
  expect(await screen.findByText(/also work without a signal/)).toBeVisible();
});

it('filters a list to what is open now', async () => {
  await openService(['Shopping']);
  await pressRadio('Open now');
  expect(screen.getByText('Bakery Sun')).toBeVisible();
  expect(screen.queryByText('Butcher Engel')).toBeNull();
});

it('hides an event that has ended since the last sync', async () => {
  await openService(['Events']);
  expect(await screen.findByText('Spring market')).toBeVisible();
  expect(screen.queryByText('Carol singing')).toBeNull();
});

describe('an entry', () => {
  it.each([
    ['Call', 'tel:05550228'],
    ['E-mail', 'mailto:hello@example.org'],
  ])('hands "%s" to the system', async (label, expected) => {
    const { adapters } = await openService(['Shopping', /Bakery Sun/, label]);
    expect(adapters.links.open).toHaveBeenCalledWith(expected);
  });

  it('shares its details as text', async () => {
    const { adapters } = await openService(['Shopping', /Bakery Sun/, 'Share']);
    expect(adapters.share.shareText).toHaveBeenCalledWith({
      title: 'Bakery Sun',
      message: 'Bakery Sun\n0555 0228\nhello@example.org',
    });
  });

  it('shows the note of a closed period', async () => {
    await openService(['Shopping', /Butcher Engel/]);
    expect(await screen.findByText('Renovation')).toBeVisible();
  });

  it('opens the voucher in the in-app browser', async () => {
    await openService(['Village voucher', /Check your balance/, 'Open online']);
    expect(await screen.findByText('voucher.example.org')).toBeVisible();
  });
});

describe('"Add to calendar"', () => {
  it("hands the server's .ics file to the system", async () => {
    const { adapters } = await openService(['Events', /Spring market/, 'Add to calendar']);
    await waitFor(() =>
      expect(adapters.fileViewer.open).toHaveBeenCalledWith('events/event.ics', 'text/calendar'),
    );
    expect(adapters.files.download).toHaveBeenCalledWith(
      `${API_URL}/feeds/events/${market.id}.ics`,
      'events/event.ics',
    );
  });

  it('reports a failed download', async () => {
    const { adapters } = await openService(['Events', /Spring market/]);
    adapters.files.download.mockRejectedValueOnce(new Error('Connection reset'));
    await pressButton('Add to calendar');
    expect(await screen.findByText(/could not be added/)).toBeVisible();
  });
});

describe('the waste calendar', () => {
  it('replaces the question with the dates of the chosen village', async () => {
    await openService(['Waste disposal']);
    await pressRadio('Millfield');
    expect(await screen.findByText('Paper bin')).toBeVisible();
    expect(screen.queryByText('Glass')).toBeNull();
    expect(screen.queryByText('Where do you live?')).toBeNull();
  });

  it('shows the next collection on Service home after a restart', async () => {
    const phone = await openService(['Waste disposal']);
    await pressRadio('Millfield');
    await openService([], phone);
    expect(await screen.findByText('Tomorrow: Paper bin')).toBeVisible();
  });

  it("opens the village's feed", async () => {
    const { adapters } = await openService(['Waste disposal']);
    await pressRadio('Ashgrove');
    await pressButton(/Add to your calendar/);
    await pressButton(/Open the dates/);
    expect(adapters.links.open).toHaveBeenCalledWith(`${API_URL}/feeds/waste/ashgrove.ics`);
  });
});
