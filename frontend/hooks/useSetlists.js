import { useMemberList } from './useMemberList';

export const useSetlists = () => useMemberList('listSetlists');
