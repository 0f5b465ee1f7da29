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

export function showNotificationBanner(notification: LocalNotification, onPress: () => void): void {
  const id = `notification-${notification.id}`;
  const banner = createElement(
    'button',
    { id, className: 'system-notification' },
    createElement('img', { src: iconUrl, alt: '' }),
    createElement('strong', {}, notification.title),
    createElement('span', {}, notification.body),
  );
  banner.addEventListener('click', () => {
    banner.remove();
    onPress();
  });

  document.getElementById(id)?.remove();
  getBannerList().prepend(banner);
  window.setTimeout(() => banner.remove(), BANNER_DURATION_MS);
}
