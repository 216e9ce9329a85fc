import type { MediaPermissions } from '@/services/mediaPermissions';

/** Denies every media permission while `isDenied` returns true. */
export function addDenialSwitch(
  permissions: MediaPermissions,
  isDenied: () => boolean,
): MediaPermissions {
  return {
    isDenied: async (name) => isDenied() || permissions.isDenied(name),
    requestPermission: async (name) => !isDenied() && permissions.requestPermission(name),
  };
}
