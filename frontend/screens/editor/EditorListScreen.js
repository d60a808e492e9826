import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import DeleteRecordSheet from '../../components/editor/DeleteRecordSheet';
import { RECORD_ARTWORK } from '../../components/editor/recordArtwork';
import RecordRow, { RecordListSkeleton } from '../../components/editor/RecordRow';
import Chip from '../../components/ui/Chip';
import ChipRow from '../../components/ui/ChipRow';
import IconButton from '../../components/ui/IconButton';
import PagedList from '../../components/ui/PagedList';
import Screen from '../../components/ui/Screen';
import SearchField from '../../components/ui/SearchField';
import StackHeader from '../../components/ui/StackHeader';
import StateView from '../../components/ui/StateView';
import { useEditorList } from '../../hooks/useEditorRecords';
import { useSearchField } from '../../hooks/useSearch';

const STATUS_FILTERS = ['upcoming', undefined, 'postponed', 'cancelled'];

const StatusChips = ({ value, onChange }) => {
  const { t } = useTranslation();
  return (
    <ChipRow isScrollable>
      {STATUS_FILTERS.map((status) => (
        <Chip
          key={status ?? 'all'}
          role="radio"
          title={t(`editor.list.statusFilters.${status ?? 'all'}`)}
          isSelected={status === value}
          onPress={() => onChange(status)}
        />
      ))}
    </ChipRow>
  );
};

const EditorListScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const { recordType } = route.params;
  const defaultStatus = recordType === 'event' ? 'upcoming' : undefined;
  const [selectedStatus, setSelectedStatus] = useState(route.params.status ?? defaultStatus);
  const [recordToDelete, setRecordToDelete] = useState(null);
  const { fieldProps, searchText, clearSearch } = useSearchField();
  // A search from the default list covers past events too.
  const status = searchText && selectedStatus === 'upcoming' ? undefined : selectedStatus;
  const query = useEditorList(recordType, { searchText, status });
  const getText = (key) => t(`editor.types.${recordType}.${key}`);
  const openNewForm = () => navigation.navigate('EditorForm', { recordType });

  const clearFilters = () => {
    setSelectedStatus(defaultStatus);
    clearSearch();
  };

  const selectStatus = (nextStatus) => {
    setSelectedStatus(nextStatus);
    if (nextStatus === 'upcoming') {
      clearSearch();
    }
  };

  const emptyProps =
    searchText || (status && status !== 'upcoming')
      ? {
          title: t('states.noMatchTitle'),
          message: t(status ? 'editor.list.noMatchMessage' : 'search.noMatchMessage', {
            searchText,
          }),
          action: {
            title: t(status ? 'filters.clearAll' : 'editor.list.clearSearch'),
            onPress: clearFilters,
          },
        }
      : {
          title: getText('emptyTitle'),
          message: getText('emptyMessage'),
          action: { icon: 'add', title: getText('new'), onPress: openNewForm },
        };

  return (
    <Screen>
      <StackHeader title={getText('title')}>
        <IconButton variant="primary" icon="add" label={getText('add')} onPress={openNewForm} />
      </StackHeader>
      <PagedList
        query={query}
        header={
          <>
            <SearchField label={getText('search')} {...fieldProps} />
            {recordType === 'event' && <StatusChips value={status} onChange={selectStatus} />}
          </>
        }
        renderItem={({ item }) => (
          <RecordRow recordType={recordType} record={item} onDelete={setRecordToDelete} />
        )}
        skeleton={<RecordListSkeleton recordType={recordType} />}
        empty={<StateView artwork={RECORD_ARTWORK[recordType]} {...emptyProps} />}
      />
      {recordToDelete && (
        <DeleteRecordSheet
          recordType={recordType}
          // After an edit conflict, the refreshed list has the version that a retry needs.
          record={query.data?.find(({ id }) => id === recordToDelete.id) ?? recordToDelete}
          onClose={() => setRecordToDelete(null)}
        />
      )}
    </Screen>
  );
};

export default EditorListScreen;
