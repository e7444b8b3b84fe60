// Written from the product rules and not from the routes' `access` field, so that the two can differ.

function defineStatuses(guest, otherUser, suspendedUser, moderator, owner) {
  return { guest, otherUser, suspendedUser, moderator, owner };
}

const allowEveryone = (status) => defineStatuses(status, status, status, status, status);
const allowAccounts = (status) => defineStatuses(401, status, status, status, status);
const allowUnsuspended = (status) => defineStatuses(401, status, 403, status, status);
const allowModerator = (status) => defineStatuses(401, 403, 403, status, 403);
const allowOwner = (status) => defineStatuses(401, 403, 403, 403, status);
/** Others are not told that the resource exists. */
const allowOwnerAndConceal = (status) => defineStatuses(401, 404, 404, 404, status);
/** The owner cannot act on their own content. */
const allowAllButOwner = (status) => defineStatuses(401, status, 403, status, 422);

/** The status that each caller gets from each operation, on a resource that belongs to `owner`. */
export const EXPECTED_ACCESS = {
  getHealth: allowEveryone(200),
  getConfig: allowEveryone(200),
  getTile: allowEveryone(200),
  streamEvents: allowEveryone(200),
  getHeatmap: allowEveryone(200),
  getActivityHistogram: allowEveryone(200),
  listHazards: allowEveryone(200),
  getFloodHistory: allowEveryone(200),
  listPulse: allowEveryone(200),

  listPins: allowEveryone(200),
  listDuplicatePins: allowEveryone(200),
  listMyPins: allowAccounts(200),
  createPin: allowUnsuspended(201),
  getPin: allowEveryone(200),
  updatePin: allowOwner(200),
  deletePin: allowOwner(204),
  endPin: allowOwner(200),
  confirmPin: allowAllButOwner(201),
  // Only a user who has confirmed the pin may, which its author cannot.
  setFloodDepth: defineStatuses(401, 200, 403, 200, 403),
  votePinGone: allowAllButOwner(201),
  createComment: allowUnsuspended(201),
  listComments: allowEveryone(200),
  deleteComment: allowOwner(204),

  uploadPhoto: allowUnsuspended(201),
  // The photo is attached to nothing.
  getPhoto: defineStatuses(404, 404, 404, 404, 200),
  requestSignInCode: allowEveryone(204),
  verifySignInCode: allowEveryone(200),
  signInWithApple: allowEveryone(200),
  signOut: allowAccounts(204),
  getMe: allowAccounts(200),
  // The request changes the display name, which other users see.
  updateMe: allowUnsuspended(200),
  deleteMe: allowAccounts(204),
  getMyData: allowAccounts(200),
  getLegalDocument: allowEveryone(200),
  createDiagnostic: allowEveryone(204),

  listPlaces: allowEveryone(200),
  createPlace: allowUnsuspended(201),
  getNearestPlace: allowEveryone(200),
  listDuplicatePlaces: allowEveryone(200),
  getPlace: allowEveryone(200),
  listPlacePins: allowEveryone(200),
  listMemories: allowEveryone(200),
  createMemory: allowUnsuspended(201),
  deleteMemory: allowOwner(204),
  searchMap: allowEveryone(200),
  getSurprise: allowEveryone(200),
  updatePresence: allowUnsuspended(204),
  getRadar: allowAccounts(200),
  addExploredCells: allowUnsuspended(200),
  getExploredCells: allowAccounts(200),
  eraseExploredCells: allowAccounts(204),
  getExplorationSummary: allowAccounts(200),

  listWorlds: allowEveryone(200),
  listMyWorlds: allowAccounts(200),
  createWorld: allowUnsuspended(201),
  getWorld: allowEveryone(200),
  updateWorld: allowOwner(200),
  deleteWorld: allowOwner(204),
  getEditorWorld: allowOwner(200),
  publishWorld: allowOwner(200),
  unpublishWorld: allowOwner(200),
  saveCheckpoints: allowOwner(200),
  startWorld: allowUnsuspended(200),
  unlockCheckpoint: allowUnsuspended(200),
  listWalletItems: allowAccounts(200),
  getWalletItem: allowOwnerAndConceal(200),
  redeemWalletItem: allowOwnerAndConceal(200),
  createShopLink: defineStatuses(401, 404, 403, 404, 201),
  revokeShopLink: allowOwnerAndConceal(204),

  createFollow: allowAccounts(201),
  listFollows: allowAccounts(200),
  getFollow: allowOwnerAndConceal(200),
  updateFollow: allowOwnerAndConceal(200),
  deleteFollow: allowOwnerAndConceal(204),
  listFollowPins: allowOwnerAndConceal(200),
  listNotifications: allowAccounts(200),
  markNotificationsRead: allowAccounts(200),
  getNotificationSettings: allowAccounts(200),
  updateNotificationSettings: allowAccounts(200),
  registerPushToken: allowAccounts(204),
  unregisterPushToken: allowAccounts(204),
  listCommunities: allowEveryone(200),
  createCommunity: allowUnsuspended(201),
  getCommunity: allowEveryone(200),
  joinCommunity: allowUnsuspended(200),
  leaveCommunity: allowAccounts(204),
  listCommunityPins: allowEveryone(200),

  createReport: allowAllButOwner(201),
  listModerationQueue: allowModerator(200),
  getModerationItem: allowModerator(200),
  createModerationAction: allowModerator(201),
  listModerationHistory: allowModerator(200),
  listBlocks: allowAccounts(200),
  blockUser: defineStatuses(401, 204, 204, 204, 422),
  unblockUser: allowAccounts(204),
};
