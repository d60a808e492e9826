import { useApiQuery } from './useApiQuery';

export const useProfile = () => useApiQuery('getProfile', {}, { isPrivate: true });

export const useIsEditor = () => useProfile().data?.role === 'editor';
