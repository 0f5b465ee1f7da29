import { loopbackHost } from '../backend/ports';
import { testLogins } from '../demo/people';
import { inboxPath } from '../preview/inboxPath';
import type { Settings } from './settings';

function formatRow(label: string, value: string): string {
  return `  ${label.padEnd(12)}${value}`;
}

export function printAddresses(settings: Settings): void {
  const previewUrl = `http://${loopbackHost}:${settings.previewPort}`;
  const lines = [
    '\nBelfry is running. Ctrl-C stops it.\n',
    formatRow('App', previewUrl),
    formatRow('Server', settings.environment.PUBLIC_URL),
    formatRow('Inbox', previewUrl + inboxPath),
    formatRow('Metro', settings.metroPort ? `http://${loopbackHost}:${settings.metroPort}` : 'off'),
    formatRow('Logs', '.local/'),
    '\nTest logins; their sign-in codes appear beside the app:\n',
    ...Object.values(testLogins).map(({ role, email }) => formatRow(role, email)),
    '',
  ];
  console.log(lines.join('\n'));
}
