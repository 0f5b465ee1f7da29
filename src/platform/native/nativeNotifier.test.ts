import notifee, { AuthorizationStatus, EventType, type Event } from '@notifee/react-native';
import { Platform } from 'react-native';

import { createFakeStorage } from '../../../test/fakes/fakeStorage';
import type { LocalNotification, ScheduledNotification } from '../Notifier';
import { createDeviceFlag } from './createDeviceFlag';
import { createNativeNotifier } from './nativeNotifier';

jest.mock('@notifee/react-native', () =>
  jest.requireActual<object>('@notifee/react-native/jest-mock'),
);

const HOUR_MS = 3_600_000;
const now = new Date('2027-01-11T12:00:00Z');
const notification: LocalNotification = {
  id: 'n1',
  title: 'Road closed',
  body: 'Mill Lane',
  channel: { id: 'news', name: 'News' },
  data: { newsId: '7' },
};
const press: Event = { type: EventType.PRESS, detail: { notification } };

function createNotifier() {
  return createNativeNotifier(createDeviceFlag(createFakeStorage(), 'hasPrompted'));
}

function buildReminder(hoursFromNow: number): ScheduledNotification {
  const showAt = new Date(now.getTime() + hoursFromNow * HOUR_MS);
  return { ...notification, id: `in-${hoursFromNow}`, showAt };
}

function setAuthorization(authorizationStatus: AuthorizationStatus): void {
  (notifee.getNotificationSettings as jest.Mock).mockResolvedValue({ authorizationStatus });
}

async function emitBackgroundEvent(event: Event): Promise<void> {
  await jest.mocked(notifee.onBackgroundEvent).mock.lastCall?.[0](event);
}

beforeEach(() => {
  jest.useFakeTimers({ now });
  jest.mocked(notifee.getInitialNotification).mockResolvedValue(null);
});
afterEach(() => {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', 'ios');
});

describe('permission', () => {
  it.each([
    [AuthorizationStatus.NOT_DETERMINED, 'undetermined'],
    [AuthorizationStatus.DENIED, 'denied'],
    [AuthorizationStatus.AUTHORIZED, 'granted'],
    [AuthorizationStatus.PROVISIONAL, 'granted'],
  ])('maps the iOS status %d to %s', async (status, expected) => {
    setAuthorization(status);

    expect(await createNotifier().getPermission()).toBe(expected);
  });

  it('is denied on Android only after a request', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    setAuthorization(AuthorizationStatus.DENIED);
    const notifier = createNotifier();

    expect(await notifier.getPermission()).toBe('undetermined');
    expect(await notifier.requestPermission()).toBe('denied');
  });
});

describe('show', () => {
  it('displays in its channel, with an icon and a press action', async () => {
    await createNotifier().show(notification);

    expect(notifee.createChannel).toHaveBeenCalledWith(expect.objectContaining({ id: 'news' }));
    expect(jest.mocked(notifee.displayNotification).mock.lastCall?.[0].android).toMatchObject({
      channelId: 'news',
      smallIcon: 'ic_notification',
      pressAction: { id: 'default' },
    });
  });

  it('keeps markup as text on Android', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');

    await createNotifier().show({ ...notification, body: '<b>A & B' });

    const actual = jest.mocked(notifee.displayNotification).mock.lastCall?.[0].body;
    expect(actual).toBe('&lt;b>A &amp; B');
  });
});

describe('dismiss', () => {
  it('removes each notification from the tray', async () => {
    await createNotifier().dismiss(['n1', 'n2']);

    expect(jest.mocked(notifee.cancelDisplayedNotification).mock.calls).toEqual([['n1'], ['n2']]);
  });

  it('removes nothing for an empty list', async () => {
    await createNotifier().dismiss([]);

    expect(notifee.cancelDisplayedNotification).not.toHaveBeenCalled();
    expect(notifee.cancelDisplayedNotifications).not.toHaveBeenCalled();
  });
});

describe('replaceScheduled', () => {
  let triggerIds: (string | undefined)[];

  beforeEach(() => {
    triggerIds = [];
    (notifee.cancelTriggerNotifications as jest.Mock).mockImplementation(() => (triggerIds = []));
    jest
      .mocked(notifee.createTriggerNotification)
      .mockImplementation(({ id }) => Promise.resolve(String(triggerIds.push(id))));
  });

  it('schedules an inexact one-shot trigger in milliseconds', async () => {
    await createNotifier().replaceScheduled([buildReminder(1)]);

    const actual = jest.mocked(notifee.createTriggerNotification).mock.lastCall?.[1];
    expect(actual).toEqual({ type: 0, timestamp: now.getTime() + HOUR_MS });
  });

  it('skips past times', async () => {
    await createNotifier().replaceScheduled([buildReminder(-1), buildReminder(1)]);

    expect(triggerIds).toEqual(['in-1']);
  });

  it('keeps the earliest 50', async () => {
    const latestFirst = Array.from({ length: 60 }, (_, index) => buildReminder(60 - index));

    await createNotifier().replaceScheduled(latestFirst);

    expect(triggerIds).toEqual(Array.from({ length: 50 }, (_, index) => `in-${index + 1}`));
  });

  it('leaves only the last of two overlapping calls', async () => {
    const notifier = createNotifier();

    await Promise.all([
      notifier.replaceScheduled([buildReminder(1), buildReminder(2)]),
      notifier.replaceScheduled([buildReminder(3)]),
    ]);

    expect(triggerIds).toEqual(['in-3']);
  });
});

describe('a press', () => {
  const listener = jest.fn();

  it('waits for the first listener', async () => {
    const notifier = createNotifier();
    await emitBackgroundEvent(press);

    notifier.subscribeToPress(listener);

    expect(listener.mock.calls).toEqual([[{ newsId: '7' }]]);
  });

  it('is delivered once when Android also reports it as the initial notification', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    jest
      .mocked(notifee.getInitialNotification)
      .mockResolvedValue({ notification, pressAction: { id: 'default' } });

    createNotifier().subscribeToPress(listener);
    await jest.runAllTimersAsync();
    expect(listener).toHaveBeenCalledTimes(1);

    await emitBackgroundEvent(press);
    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('counts again after the same id is shown again', async () => {
    const notifier = createNotifier();
    notifier.subscribeToPress(listener);
    await emitBackgroundEvent(press);

    await notifier.show(notification);
    await emitBackgroundEvent(press);

    expect(listener).toHaveBeenCalledTimes(2);
  });

  it('is not reported for a dismissal', async () => {
    createNotifier().subscribeToPress(listener);

    await emitBackgroundEvent({ ...press, type: EventType.DISMISSED });

    expect(listener).not.toHaveBeenCalled();
  });
});
