import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { setGlobalOptions } from 'firebase-functions/options';
import { defineString } from 'firebase-functions/params';
import { createFunctions } from './createFunctions.js';
import { BGG_SECRETS, getBggConfig } from './games/config.js';
import { getGatewayConfig, PUSH_SECRETS } from './notifications/gatewayConfig.js';
import { createPushService } from './notifications/pushService.js';
import { getSignInConfig, signInSecrets } from './signIn/config.js';

setGlobalOptions({
  region: defineString('DEPLOY_REGION', {
    description: 'Region of every function. Choose the one nearest to the Firestore database.',
  }),
  // An instance serves 80 requests at once. Fewer instances also contend less for a table.
  maxInstances: 10,
});

const app = initializeApp();
const firestore = getFirestore(app);

export const {
  allowMember,
  allowPlayer,
  cancelTable,
  closeLfgPost,
  copyDisplayName,
  createAnnouncement,
  createConvention,
  createLfgPost,
  createReport,
  createRoom,
  createTable,
  deleteAccount,
  deleteConvention,
  deleteMessage,
  deleteRoom,
  dismissReports,
  expirePosts,
  fetchRequestedGames,
  finishImport,
  finishSignIn,
  finishTables,
  getContactNote,
  getGameDetails,
  getRoomSheets,
  importTables,
  joinConvention,
  leaveConvention,
  leaveTable,
  listImports,
  listReports,
  listUpcomingGames,
  notifyThread,
  previewImport,
  purgeSignInSessions,
  registerDevice,
  removeMember,
  removePlayer,
  renameRoom,
  reorderRooms,
  resumeAccountDeletions,
  resumeConventionDeletions,
  resumeMemberCleanups,
  retryAppleRevocations,
  retryGameRequests,
  searchGames,
  seatWalkIn,
  sendBroadcast,
  sendDueDigests,
  sendNotification,
  sendReminderRefresh,
  sendRequestedReminderRefresh,
  setMemberRole,
  setPostingPaused,
  signInPage,
  signUpForTable,
  startSignIn,
  switchTable,
  transferTable,
  undoImport,
  unpinAnnouncement,
  unregisterDevice,
  updateConvention,
  updateLfgPost,
  updateTable,
} = createFunctions({
  firestore,
  auth: getAuth(app),
  getNow: Date.now,
  pushService: createPushService({ firestore, getGatewayConfig }),
  getBggConfig,
  getSignInConfig,
  secrets: { bgg: BGG_SECRETS, push: PUSH_SECRETS, signIn: signInSecrets },
});
