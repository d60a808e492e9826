/**
 * Makes the scheduled messages equal `reminders`, and leaves an unchanged one alone: Android may
 * deliver it late, and scheduling it again in that interval would skip it.
 */
export const scheduleReminders = async (pushGateway, reminders, { now, timeZone }) => {
  const scheduledMessages = await pushGateway.listScheduled();
  const signatureById = new Map(scheduledMessages.map(({ id, data }) => [id, data.signature]));
  // Android turns a daily trigger into an instant, which a new time zone does not move.
  const getSignature = (reminder) => JSON.stringify([reminder, timeZone]);
  const isScheduled = (reminder) => signatureById.get(reminder.id) === getSignature(reminder);

  const unchangedIds = reminders.filter(isScheduled).map(({ id }) => id);
  for (const id of signatureById.keys()) {
    if (!unchangedIds.includes(id)) {
      await pushGateway.cancel(id);
    }
  }
  for (const reminder of reminders) {
    const isDue = reminder.trigger.type === 'date' && reminder.trigger.date <= now;
    if (!isScheduled(reminder) && !isDue) {
      const data = { ...reminder.data, signature: getSignature(reminder) };
      await pushGateway.schedule({ ...reminder, data });
    }
  }
};
