import { onDocumentUpdated } from 'firebase-functions/firestore';
import { onSchedule } from 'firebase-functions/scheduler';
import { deleteAccountSchema } from '../../domain/schemas/account.js';
import { defineCallable } from '../shared/callable.js';
import { copyDisplayName } from './copyDisplayName.js';
import {
  deleteAccount,
  DELETION_TIMEOUT_SECONDS,
  resumeAccountDeletions,
} from './deleteAccount.js';

export function createAccountFunctions(dependencies) {
  const deletionOptions = {
    secrets: dependencies.secrets.signIn,
    timeoutSeconds: DELETION_TIMEOUT_SECONDS,
  };
  return {
    deleteAccount: defineCallable(
      dependencies,
      deleteAccountSchema,
      deleteAccount,
      deletionOptions,
    ),
    resumeAccountDeletions: onSchedule({ ...deletionOptions, schedule: 'every 10 minutes' }, () =>
      resumeAccountDeletions(dependencies),
    ),
    copyDisplayName: onDocumentUpdated(
      { document: 'users/{userId}', retry: true },
      async (event) => {
        const { before, after } = event.data;
        if (before.get('displayName') === after.get('displayName')) return;
        await copyDisplayName(dependencies, event.params.userId);
      },
    ),
  };
}
