import { LIMITS } from '../domain/limits';
import { CallError } from '../firebase/callFunction';
import { addBlockedUser, removeBlockedUser } from '../firebase/profileWrites';
import { useProfile } from './useProfile';
import { useProfileMutation } from './useProfileMutation';

const NO_USER_IDS = [];

/** `blockUser(userId)` and `unblockUser(userId)` reject with an error for `getErrorMessage`. */
export function useBlockedUsers() {
  const blockedUserIds = useProfile().data?.blockedUserIds ?? NO_USER_IDS;
  const { mutateAsync: addUser } = useProfileMutation(addBlockedUser);
  const { mutateAsync: unblockUser } = useProfileMutation(removeBlockedUser);

  async function blockUser(userId) {
    if (blockedUserIds.length >= LIMITS.blockedUserCount) {
      throw new CallError(
        `blockedUserIds already has ${blockedUserIds.length} entries`,
        'block-limit',
      );
    }
    await addUser(userId);
  }

  return { blockedUserIds, blockUser, unblockUser };
}
