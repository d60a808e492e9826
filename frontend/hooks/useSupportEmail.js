import { useApiQuery } from './useApiQuery';

/** `data` is the operator's contact address. */
export const useSupportEmail = () =>
  useApiQuery('getSupportContact', {}, { select: ({ supportEmail }) => supportEmail });
