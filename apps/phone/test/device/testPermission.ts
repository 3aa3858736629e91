import type { PermissionStatus } from '../../src/device/permissionStatus.ts';

/** Like the system, it remembers the answer to its question. */
export function testPermission() {
  let status: PermissionStatus = 'askable';
  let nextAnswer: PermissionStatus = 'granted';

  return {
    status: async () => status,

    async request() {
      if (status === 'askable') status = nextAnswer;
      return status;
    },

    /** A first no on Android leaves it `askable`. */
    answerWith(answer: PermissionStatus) {
      nextAnswer = answer;
    },

    changeInSettings(chosen: PermissionStatus) {
      status = chosen;
    },
  };
}
