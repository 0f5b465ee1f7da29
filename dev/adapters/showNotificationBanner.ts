import iconUrl from '../../src/assets/images/app-icon.svg?url';
import type { LocalNotification } from '../../src/platform/Notifier';
import { createElement } from './createElement';
import './systemUi.css';

const BANNER_DURATION_MS = 12_000;

function getBannerList(): Element {
  return (
    document.querySelector('.system-notifications') ??
    document.body.appendChild(
      createElement('section', { className: 'system-notifications', ariaLabel: 'System banners' }),
    )
  );
}

function getElementId(notificationId: string): string {
  return `notification-${notificationId}`;
}

export function removeNotificationBanner(notificationId: string): void {
  document.getElementById(getElementId(notificationId))?.remove();
}

export function showNotificationBanner(notification: LocalNotification, onPress: () => void): void {
  const banner = createElement(
    'button',
    { id: getElementId(notification.id), className: 'system-notification' },
    createElement('img', { src: iconUrl, alt: '' }),
    createElement('strong', {}, notification.title),
    createElement('span', {}, notification.body),
  );
  banner.addEventListener('click', () => {
    banner.remove();
    onPress();
  });

  removeNotificationBanner(notification.id);
  getBannerList().prepend(banner);
  window.setTimeout(() => banner.remove(), BANNER_DURATION_MS);
}
