import {useShowToast} from '@components/ToastProvider';
import {useDeviceStatus} from '@hooks/useDeviceStatus';
import {useServices} from '@hooks/useServices';
import {messages} from '@locales/messages';
import {
  PERMISSION_NAMES,
  type PermissionName,
  type PermissionStatus,
} from '@services/Permissions';
import {useCallback} from 'react';

export type PermissionState = {
  name: PermissionName;
  status: Exclude<PermissionStatus, 'notApplicable'>;
};

/** The permissions that this platform has, kept current, and the ways to grant them. */
export function usePermissions() {
  const {permissions} = useServices();
  const showToast = useShowToast();

  const [permissionStates = [], refreshStates] = useDeviceStatus(
    useCallback(async () => {
      const states = await Promise.all(
        PERMISSION_NAMES.map(async name => ({
          name,
          status: await permissions.getStatus(name),
        })),
      );
      return states.filter(
        (state): state is PermissionState => state.status !== 'notApplicable',
      );
    }, [permissions]),
  );

  /** Shows the system prompt, or the system settings once the prompt is no longer possible. */
  async function grantPermission({name, status}: PermissionState) {
    try {
      // Android reports a permanent refusal only when it is asked.
      if (
        status === 'blocked' ||
        (await permissions.request(name)) === 'blocked'
      ) {
        await permissions.openSettings(name);
      }
    } catch {
      showToast({message: messages.settings.permissions.failed});
    }
    refreshStates();
  }

  return {permissionStates, grantPermission};
}
