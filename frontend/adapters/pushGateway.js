export const createPushGateway = () => ({});
