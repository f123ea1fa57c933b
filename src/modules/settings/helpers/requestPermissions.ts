import {PERMISSION_NAMES, type Permissions} from '@services/Permissions';

/** Shows each system prompt in turn. Never rejects, since the app works with none granted. */
export async function requestPermissions(permissions: Permissions) {
  for (const name of PERMISSION_NAMES) {
    try {
      if ((await permissions.getStatus(name)) === 'requestable') {
        await permissions.request(name);
      }
    } catch {
      // Settings shows the permission as not granted.
    }
  }
}
