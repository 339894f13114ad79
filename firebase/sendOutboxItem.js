import { doc, getDocFromServer, runTransaction, serverTimestamp } from 'firebase/firestore';
import { callFunction } from './callFunction';

const REFUSAL_CODES = new Set(['permission-denied', 'invalid-argument']);
const TRANSIENT_REASONS = new Set(['network', 'timeout', 'busy', 'signed-out']);

// Unlike `setDoc`, a transaction fails without a connection and leaves no copy in the SDK's write
// queue, so the outbox alone decides what is sent, and listeners see only delivered messages.
async function writeMessage(firestore, reference, fields) {
  const message = {
    ...fields,
    sentAt: serverTimestamp(),
    updatedAt: serverTimestamp(),
    deleted: false,
  };
  try {
    await runTransaction(firestore, async (transaction) => transaction.set(reference, message), {
      maxAttempts: 1,
    });
  } catch (error) {
    if (!REFUSAL_CODES.has(error.code)) throw error;
  }
}

async function sendMessage(firestore, userId, { id, payload }) {
  const reference = doc(firestore, 'messages', id);
  await writeMessage(firestore, reference, { ...payload, userId });

  // The rules deny a repeat like a refusal, so only reading tells them apart. The read also brings
  // the message to the chat's listener before its pending copy disappears.
  try {
    if ((await getDocFromServer(reference)).exists()) return null;
    const convention = await getDocFromServer(doc(firestore, 'conventions', payload.conventionId));
    if (convention.get('postingPaused')) return 'posting-paused';
    return payload.threadId ? 'thread-not-found' : 'unknown';
  } catch (error) {
    if (error.code === 'permission-denied') return 'not-member';
    throw error;
  }
}

async function createPost(functions, { id, payload }) {
  try {
    await callFunction(functions, 'createLfgPost', { ...payload, postId: id });
    return null;
  } catch (error) {
    if (TRANSIENT_REASONS.has(error.reason)) throw error;
    return error.reason;
  }
}

/**
 * Sends one outbox item as `userId`. Resolves to null when it is delivered, or to the reason for
 * its refusal. Rejects when the outcome is unknown.
 */
export async function sendOutboxItem({ auth, firestore, functions }, userId, item) {
  // The app opens from its cache before Auth has restored the session.
  await auth.authStateReady();
  if (auth.currentUser?.uid !== userId) throw new Error(`user ${userId} is not signed in`);

  return item.action === 'sendMessage'
    ? sendMessage(firestore, userId, item)
    : createPost(functions, item);
}
