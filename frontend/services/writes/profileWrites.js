export const PROFILE_WRITES = {
  updateProfile: { updates: { getProfile: (profile, { input }) => ({ ...profile, ...input }) } },
};
