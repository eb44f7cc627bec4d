/** A phone runs one copy of the app, so it is always the active one. */
export const claimActiveTab = async () => 'active';
