import { writeRecords } from '../../dev/seed/writeRecords.js';
import { MINUTE_MS } from '../../domain/time.js';

function buildMessage(convention, author, { sentAt = Date.now(), ...fields } = {}) {
  return {
    conventionId: convention.id,
    threadId: null,
    userId: author?.userId ?? null,
    text: 'Hello',
    sentAt,
    updatedAt: sentAt,
    deleted: false,
    ...fields,
  };
}

/** Creates the functions that arrange messages and posts in `backEnd`. */
export function createChatFixtures(backEnd) {
  const { createId, firestore, getRecord } = backEnd;

  async function storeMessages(messages) {
    const records = messages.map((message) => ({ id: createId(), ...message }));
    await writeRecords(firestore, { messages: records });
    return records.map(({ id }) => id);
  }

  /** Stores a message of `author`, or of a deleted account for null. Returns its id. */
  async function createMessage(convention, author, fields) {
    const [messageId] = await storeMessages([buildMessage(convention, author, fields)]);
    return messageId;
  }

  /** Stores "Message 1" to "Message `messageCount`", a minute apart. Returns their ids. */
  function createMessages(convention, author, messageCount) {
    const startAt = Date.now() - (messageCount + 1) * MINUTE_MS;
    return storeMessages(
      Array.from({ length: messageCount }, (_, index) =>
        buildMessage(convention, author, {
          text: `Message ${index + 1}`,
          sentAt: startAt + index * MINUTE_MS,
        }),
      ),
    );
  }

  /** Returns valid data for `createLfgPost`: Azul at 14:00–16:00 on the first day. */
  function buildPostData(convention, fields) {
    return {
      postId: createId(),
      conventionId: convention.id,
      gameTitle: 'Azul',
      fromAt: convention.getInstant('14:00'),
      toAt: convention.getInstant('16:00'),
      playersWanted: 2,
      ...fields,
    };
  }

  async function createPost(convention, author, fields) {
    const { postId } = await author.callFunction(
      'createLfgPost',
      buildPostData(convention, fields),
    );
    return getRecord(`lfgPosts/${postId}`);
  }

  async function createPosts(convention, author, gameTitles) {
    const posts = [];
    for (const gameTitle of gameTitles) {
      posts.push(await createPost(convention, author, { gameTitle }));
    }
    return posts;
  }

  function setPostingPaused(convention, postingPaused) {
    const data = { conventionId: convention.id, postingPaused };
    return convention.organizer.callFunction('setPostingPaused', data);
  }

  return {
    createMessage,
    createMessages,
    buildPostData,
    createPost,
    createPosts,
    setPostingPaused,
  };
}
