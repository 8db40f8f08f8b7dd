import type { PermissionGate, PermissionStatus } from '@/services/interfaces';

export class FakePermission implements PermissionGate {
  permission: PermissionStatus = 'undetermined';
  /** What the user chooses in the system dialog. */
  promptAnswer: PermissionStatus = 'granted';

  async getPermission(): Promise<PermissionStatus> {
    return this.permission;
  }

  async requestPermission(): Promise<PermissionStatus> {
    if (this.permission === 'undetermined') this.permission = this.promptAnswer;
    return this.permission;
  }
}
