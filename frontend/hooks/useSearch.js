import { keepPreviousData } from '@tanstack/react-query';
import { useState } from 'react';
import { useApiQuery } from './useApiQuery';
import { useDebouncedValue } from './useDebouncedValue';

/** `fieldProps` go to a SearchField. `searchText` follows it after a pause; empty is undefined. */
export const useSearchField = () => {
  const [text, setText] = useState('');
  return {
    fieldProps: { value: text, onChangeText: setText },
    searchText: useDebouncedValue(text.trim()) || undefined,
    clearSearch: () => setText(''),
  };
};

export const useCatalogueSearch = (searchText) =>
  useApiQuery(
    'searchCatalogue',
    { searchText },
    { enabled: Boolean(searchText), placeholderData: keepPreviousData },
  );
