// Mobile carriers and venue networks put many phones behind one IP address.
const IP_LIMITS = {
  signInCodesPerHour: 30,
  guestAiRequestsPerDay: 10,
  allGuestAiRequestsPerDay: 1000,
};

module.exports = { IP_LIMITS };
