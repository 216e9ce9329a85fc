import type { MediaPermissionName, MediaPermissions } from '@/services/mediaPermissions';

export class FakeMediaPermissions implements MediaPermissions {
  readonly deniedNames = new Set<MediaPermissionName>();

  async isDenied(name: MediaPermissionName) {
    return this.deniedNames.has(name);
  }

  async requestPermission(name: MediaPermissionName) {
    return !this.deniedNames.has(name);
  }
}
