import { waitFor } from '@testing-library/react-native';

import { buildId } from '../../../test/builders/buildId';
import { buildPage } from '../../../test/builders/buildPage';
import { createPhone, type Phone } from '../../../test/createPhone';
import type { WasteCollection } from '../../services/api/generated';

const TUESDAY_EVE = new Date('2027-01-11T17:00:00Z');

function serveCollections(phone: Phone, collections: Partial<WasteCollection>[]): void {
  const defaults = { villageId: 'millfield', date: '2027-01-12', type: 'paper' };
  const items = collections.map(collection => ({ id: buildId(), ...defaults, ...collection }));
  phone.server.on('GET /waste-collections', buildPage(items));
}

/** A phone in Millfield that allows notifications and has scheduled its reminders. */
async function launchInMillfield(collections: Partial<WasteCollection>[] = [{}]) {
  const phone = createPhone();
  const { notifier } = phone.adapters;
  notifier.permission = 'granted';
  serveCollections(phone, collections);
  const container = await phone.launch();
  container.settings.setState({ villageId: 'millfield' });
  await waitFor(() => expect(notifier.scheduled).not.toEqual([]));
  await container.persistence.flush();
  return { ...container, phone, notifier };
}

it('reminds at 18:00 on the evening before', async () => {
  const { notifier } = await launchInMillfield();
  expect(notifier.scheduled).toMatchObject([{ title: 'Tomorrow: Paper bin', showAt: TUESDAY_EVE }]);
});

it('names the collections of one day in one reminder', async () => {
  const { notifier } = await launchInMillfield([{ type: 'paper' }, { type: 'glass' }]);
  expect(notifier.scheduled).toMatchObject([{ title: 'Tomorrow: Paper bin, Glass' }]);
});

it('keeps the local time after the change to summer time', async () => {
  const { notifier } = await launchInMillfield([{ date: '2027-03-29' }]);
  expect(notifier.scheduled).toMatchObject([{ showAt: new Date('2027-03-28T16:00:00Z') }]);
});

it('leaves out a reminder whose time has passed', async () => {
  const { notifier } = await launchInMillfield([{ date: '2027-01-11' }, { date: '2027-01-12' }]);
  expect(notifier.scheduled).toMatchObject([{ showAt: TUESDAY_EVE }]);
});

it('follows the reminder time', async () => {
  const { notifications, notifier } = await launchInMillfield();
  notifications.preferences.setState({ reminderTime: '20:30' });
  const expected = [{ showAt: new Date('2027-01-11T19:30:00Z') }];
  await waitFor(() => expect(notifier.scheduled).toMatchObject(expected));
});

it('follows the village without a network', async () => {
  const { notifier, phone } = await launchInMillfield([
    {},
    { villageId: 'ashgrove', type: 'glass' },
  ]);
  phone.setOnline(false);

  (await phone.launch()).settings.setState({ villageId: 'ashgrove' });

  await waitFor(() => expect(notifier.scheduled).toMatchObject([{ title: 'Tomorrow: Glass' }]));
});

it('follows the language', async () => {
  const { notifier, settings } = await launchInMillfield();
  settings.setState({ language: 'de' });
  await waitFor(() => expect(notifier.scheduled[0]?.title).toMatch(/^Morgen: /));
});

it('follows the calendar in a background run', async () => {
  const { notifier, phone } = await launchInMillfield();
  serveCollections(phone, [{ date: '2027-01-13' }]);

  await phone.buildContainer().runBackgroundSync();

  expect(notifier.scheduled).toMatchObject([{ showAt: new Date('2027-01-12T17:00:00Z') }]);
});

it('cancels the reminders when the topic is turned off', async () => {
  const { notifications, notifier } = await launchInMillfield();
  await notifications.setTopicEnabled('waste', false);
  await waitFor(() => expect(notifier.scheduled).toEqual([]));
});

it('never empties the schedule during an offline launch', async () => {
  const { notifier, phone } = await launchInMillfield();
  const replaceScheduled = jest.spyOn(notifier, 'replaceScheduled');
  phone.setOnline(false);

  await (await phone.launch()).lifecycle.sync.emit();

  expect(replaceScheduled).not.toHaveBeenCalledWith([]);
});

it('does not cancel a trigger that the system is late to fire', async () => {
  const { notifier, phone } = await launchInMillfield();
  phone.setTime('2027-01-11T17:05:00Z');

  await phone.buildContainer().runBackgroundSync();

  expect(notifier.scheduled).toMatchObject([{ showAt: TUESDAY_EVE }]);
});
