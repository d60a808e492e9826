import { keepPreviousData } from '@tanstack/react-query';
import { useState } from 'react';
import { hasSearchResults, searchRecords } from '../utils/offlineSearch';
import { useApiQuery } from './useApiQuery';
import { useCachedBands, useCachedRecords } from './useCachedRecords';
import { useDebouncedValue } from './useDebouncedValue';
import { useIsOffline } from './useIsOffline';
import { useNow } from './useNow';

/** `fieldProps` go to a SearchField. `searchText` follows it after a pause; empty is undefined. */
export const useSearchField = () => {
  const [text, setText] = useState('');
  return {
    fieldProps: { value: text, onChangeText: setText },
    searchText: useDebouncedValue(text.trim()) || undefined,
    clearSearch: () => setText(''),
  };
};

/** Offline, `data` is the cached records that match, or undefined if none does. */
export const useCatalogueSearch = (searchText) => {
  const now = useNow();
  const isOffline = useIsOffline();
  const cachedRecords = {
    bands: useCachedBands(),
    events: useCachedRecords('event'),
    news: useCachedRecords('newsItem'),
  };
  const query = useApiQuery(
    'searchCatalogue',
    { searchText },
    { enabled: Boolean(searchText), placeholderData: isOffline ? undefined : keepPreviousData },
  );
  if (!isOffline || !searchText || query.data) {
    return query;
  }
  const results = searchRecords(cachedRecords, searchText, now);
  return hasSearchResults(results) ? { ...query, data: results } : query;
};
