import { act } from '@testing-library/react-native';
import { createFakePushGateway } from './fakePushGateway';
import { advanceTime, renderApp, settleApp } from './renderApp';
import { TEST_ACCOUNT_ID } from './testRecords';
import { createFakeInbox } from './fakeInbox';

/** Renders the app for a member whose `inbox` starts with `notifications`, oldest first. */
export const renderMemberApp = async ({ notifications, push, responses, ...options } = {}) => {
  const inbox = createFakeInbox(notifications);
  const pushGateway = createFakePushGateway(push);
  const app = await renderApp({
    accountId: TEST_ACCOUNT_ID,
    adapters: { pushGateway },
    responses: { ...inbox.responses, updateProfile: {}, ...responses },
    ...options,
  });
  return { ...app, inbox, pushGateway };
};

export const advanceToNextPoll = async () => {
  await advanceTime(30_000);
  await settleApp();
};

export const resumeApp = async ({ adapters }) => {
  act(() => adapters.device.emitForeground(false));
  act(() => adapters.device.emitForeground(true));
  await settleApp();
};
