import { screen } from '@testing-library/react-native';

import type { NotificationItem } from '../../../src/services/generatedApi';
import { buildNotification } from '../../support/factories/notifications';
import { buildPage } from '../../support/factories/pages';
import { buildPartner } from '../../support/factories/partners';
import type { FakeApi } from '../../support/FakeApi';
import {
  getCurrentRoute,
  navigateTo,
  renderApp,
} from '../../support/renderApp';
import type { TestOptions } from '../../support/testContext';
import { getTestTime } from '../../support/timers';
import { pressButton, pressSwitch } from '../../support/userActions';

const PREFERENCES_ROUTE = 'PUT /notifications/mail-preferences';

function setInbox(fakeApi: FakeApi, notifications: NotificationItem[]) {
  const count = notifications.filter(({ isRead }) => !isRead).length;
  fakeApi.setResponse('GET /notifications', buildPage(notifications));
  fakeApi.setResponse('GET /notifications/unread-count', { count });
}

async function renderInbox(
  notifications: NotificationItem[] = [],
  options?: TestOptions,
) {
  const context = await renderApp(options);
  setInbox(context.fakeApi, notifications);
  await navigateTo('Notifications');
  return context;
}

describe('inbox', () => {
  it('says that there are no alerts', async () => {
    await renderInbox();

    expect(screen.getByText('No alerts yet')).toBeOnTheScreen();
  });

  it('shows the age of a notification', async () => {
    await renderInbox([buildNotification({ createdAt: getTestTime(-330) })]);

    expect(screen.getByText('5 min ago')).toBeOnTheScreen();
  });

  it('marks only unread notifications', async () => {
    await renderInbox([
      buildNotification(),
      buildNotification({ id: 'notification-2', isRead: true }),
    ]);

    expect(screen.getAllByLabelText('Unread')).toHaveLength(1);
    expect(screen.getByText('1 unread')).toBeOnTheScreen();
  });

  it.each([
    ['outbid', 'AuctionDetail', 'auction-1'],
    ['won', 'Sale', 'auction-1'],
    ['top_up_succeeded', 'Wallet', null],
  ] as const)(
    'leads from a notification of kind %s to %s',
    async (kind, expected, auctionId) => {
      const notification = buildNotification({ kind, auctionId });
      await renderInbox([notification]);

      await pressButton(notification.title);

      expect(getCurrentRoute().name).toBe(expected);
    },
  );

  it('marks an opened notification as read', async () => {
    const { fakeApi } = await renderInbox([buildNotification()]);

    await pressButton('You were outbid');

    expect(
      fakeApi.getRequests('POST /notifications/notification-1/read'),
    ).toHaveLength(1);
  });

  it('marks every notification as read', async () => {
    const { fakeApi } = await renderInbox([buildNotification()]);
    fakeApi.setResponse('POST /notifications/read');
    setInbox(fakeApi, [buildNotification({ isRead: true })]);

    await pressButton('Mark all read');

    expect(fakeApi.getRequests('POST /notifications/read')).toHaveLength(1);
    expect(screen.getByText('All caught up')).toBeOnTheScreen();
  });

  it('shows an error when "Mark all read" fails', async () => {
    const { fakeApi } = await renderInbox([buildNotification()]);
    fakeApi.setTimeoutError('POST /notifications/read');

    await pressButton('Mark all read');

    expect(
      screen.getByText('Your alerts were not marked as read'),
    ).toBeOnTheScreen();
  });

  it('adds a notification that arrives over the socket', async () => {
    const { fakeApi, realtime } = await renderInbox();
    const notification = buildNotification();
    setInbox(fakeApi, [notification]);

    await realtime.sendEvent({ type: 'notification', notification });

    expect(screen.getByText('1 unread')).toBeOnTheScreen();
  });
});

describe('e-mail preferences', () => {
  it('saves a second change together with a pending first one', async () => {
    const { fakeApi } = await renderInbox();
    fakeApi.deferResponse(PREFERENCES_ROUTE);
    await pressButton('E-mail alerts');

    await pressSwitch('Outbid');
    await pressSwitch('Wallet');

    expect(fakeApi.getRequests(PREFERENCES_ROUTE).at(-1)?.body).toEqual({
      outbid: false,
      watchlist: true,
      results: true,
      wallet: false,
    });
  });

  it('reverts the switch and shows the error when saving fails', async () => {
    const { fakeApi } = await renderInbox();
    fakeApi.setTimeoutError(PREFERENCES_ROUTE);
    await pressButton('E-mail alerts');

    await pressSwitch('Outbid');

    expect(screen.getByRole('switch', { name: 'Outbid' })).toBeChecked();
    expect(screen.getByText(/took too long/)).toBeOnTheScreen();
  });

  it('offers to confirm an unconfirmed address', async () => {
    await renderInbox([], {
      partner: buildPartner({ isEmailConfirmed: false }),
    });

    await pressButton('Confirm e-mail');

    expect(getCurrentRoute().name).toBe('ConfirmEmail');
  });

  it('shows no confirmation prompt for a confirmed address', async () => {
    await renderInbox();

    expect(screen.queryByText('Confirm e-mail')).not.toBeOnTheScreen();
  });
});
