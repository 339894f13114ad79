import { LIMITS } from '../domain/limits';
import { CallError } from '../firebase/callFunction';
import { addBlockedUser } from '../firebase/profileWrites';
import { useProfile } from './useProfile';
import { useProfileMutation } from './useProfileMutation';

const NO_USER_IDS = [];

/** `blockUser(userId)` rejects with an error for `getErrorMessage`. */
export function useBlockedUsers() {
  const blockedUserIds = useProfile().data?.blockedUserIds ?? NO_USER_IDS;
  const { mutateAsync: addUser } = useProfileMutation(addBlockedUser);

  async function blockUser(userId) {
    if (blockedUserIds.length >= LIMITS.blockedUserCount) {
      throw new CallError(
        `blockedUserIds already has ${blockedUserIds.length} entries`,
        'block-limit',
      );
    }
    await addUser(userId);
  }

  return { blockedUserIds, blockUser };
}
