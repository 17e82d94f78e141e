// A model of react-native-permissions. `denied` means that a dialog can still be shown.
import type { PermissionStatus } from 'react-native-permissions';

export const { PERMISSIONS, RESULTS } = jest.requireActual('react-native-permissions/mock');

export const permissionSystem = {
  statuses: new Map<string, PermissionStatus>(),
  /** The permissions that the user refuses in their dialog. */
  refusals: new Set<string>(),
  shownDialogs: [] as string[],
};

export function resetPermissions(): void {
  Object.assign(permissionSystem, { statuses: new Map(), refusals: new Set(), shownDialogs: [] });
}

export async function check(permission: string): Promise<PermissionStatus> {
  return permissionSystem.statuses.get(permission) ?? 'denied';
}

export async function request(permission: string): Promise<PermissionStatus> {
  if ((await check(permission)) === 'denied') {
    permissionSystem.shownDialogs.push(permission);
    const status = permissionSystem.refusals.has(permission) ? 'blocked' : 'granted';
    permissionSystem.statuses.set(permission, status);
  }
  return check(permission);
}

export const openSettings = jest.fn(async () => {});
