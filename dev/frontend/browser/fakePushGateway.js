export const createFakePushGateway = () => ({});
