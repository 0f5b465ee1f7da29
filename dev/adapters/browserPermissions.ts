import type { MediaPermission } from '../../src/platform/Pickers';
import { createElement } from './createElement';
import { showSystemDialog } from './showSystemDialog';

type PermissionName = MediaPermission | 'notifications';

const permissionLabels: Record<PermissionName, string> = {
  camera: 'Camera',
  microphone: 'Microphone',
  gallery: 'Photos',
  notifications: 'Notifications',
};

/** A test presets a permission by writing `granted` or `denied` to this key of localStorage. */
function getStorageKey(name: PermissionName): string {
  return `permission:${name}`;
}

export function getStoredPermission(name: PermissionName): 'granted' | 'denied' | 'undetermined' {
  const status = localStorage.getItem(getStorageKey(name));
  return status === 'granted' || status === 'denied' ? status : 'undetermined';
}

export function storePermission(name: PermissionName, isGranted: boolean): void {
  localStorage.setItem(getStorageKey(name), isGranted ? 'granted' : 'denied');
}

function createPermissionSwitch(name: PermissionName): HTMLElement {
  const checkbox = createElement('input', {
    type: 'checkbox',
    checked: getStoredPermission(name) !== 'denied',
    onchange: () => storePermission(name, checkbox.checked),
  });
  return createElement('label', {}, permissionLabels[name], checkbox);
}

/** Location is absent because it follows the browser's own permission. */
export async function showPermissionSettings(): Promise<void> {
  const names = Object.keys(permissionLabels) as PermissionName[];
  await showSystemDialog('System settings', names.map(createPermissionSwitch), ['Done']);
}
