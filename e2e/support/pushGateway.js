/** Sets the permission of the fake PushGateway. The app reads it at its next start or resume. */
const setPushPermission = ({ page }, permission) =>
  page.evaluate(
    (value) => globalThis.estruendoServices.adapters.pushGateway.setPermission(value),
    permission,
  );

/** Resolves to the fake PushGateway's `{ presented, scheduled }` messages. */
const readPushMessages = ({ page }) =>
  page.evaluate(() => {
    const { presented, scheduled } = globalThis.estruendoServices.adapters.pushGateway;
    return { presented, scheduled: [...scheduled.values()] };
  });

module.exports = { setPushPermission, readPushMessages };
