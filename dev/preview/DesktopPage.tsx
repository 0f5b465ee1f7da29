import type { ReactElement } from 'react';

import './desktop.css';
import iconUrl from './icon.svg?url';
import { SignInCodes } from './SignInCodes';
import { TestLogins } from './TestLogins';

/** The app runs in an iframe, so that its window and its modals have a phone's size. */
export function DesktopPage(): ReactElement {
  // A browser may refuse a frame that has its parent's URL.
  const frameUrl = new URL(window.location.href);
  frameUrl.searchParams.set('frame', 'phone');

  return (
    <main className="desktop">
      <iframe className="phone" title="Belfry app" src={frameUrl.href} />
      <aside className="sidebar">
        <header className="brand">
          <img src={iconUrl} alt="" />
          <div>
            <h1>Belfry</h1>
            <p>The phone app in your browser, with the demo village of Ammerbrook.</p>
          </div>
        </header>
        <TestLogins />
        <SignInCodes />
      </aside>
    </main>
  );
}
