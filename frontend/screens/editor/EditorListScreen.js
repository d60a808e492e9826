import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import DeleteRecordSheet from '../../components/editor/DeleteRecordSheet';
import { RECORD_ARTWORK } from '../../components/editor/recordArtwork';
import RecordRow from '../../components/editor/RecordRow';
import Chip from '../../components/ui/Chip';
import ChipRow from '../../components/ui/ChipRow';
import IconButton from '../../components/ui/IconButton';
import PagedList from '../../components/ui/PagedList';
import Screen from '../../components/ui/Screen';
import SearchField from '../../components/ui/SearchField';
import Skeleton, { SkeletonRows } from '../../components/ui/Skeleton';
import StackHeader from '../../components/ui/StackHeader';
import StateView from '../../components/ui/StateView';
import { useEditorList } from '../../hooks/useEditorRecords';
import { useSearchField } from '../../hooks/useSearch';

const STATUS_FILTERS = ['upcoming', 'postponed', 'cancelled', undefined];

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

  const emptyProps =
    searchText || (status && status !== 'upcoming')
      ? {
          title: t('states.noMatchTitle'),
          message: t('editor.list.noMatchMessage'),
          action: { title: t('filters.clearAll'), onPress: clearFilters },
        }
      : {
          title: getText('emptyTitle'),
          message: getText('emptyMessage'),
          action: { title: t('editor.list.start'), onPress: openNewForm },
        };

  return (
    <Screen>
      <StackHeader title={getText('title')}>
        <IconButton variant="primary" icon="add" label={getText('new')} onPress={openNewForm} />
      </StackHeader>
      <PagedList
        query={query}
        header={
          <>
            <SearchField label={getText('search')} {...fieldProps} />
            {recordType === 'event' && <StatusChips value={status} onChange={setSelectedStatus} />}
          </>
        }
        renderItem={({ item }) => (
          <RecordRow recordType={recordType} record={item} onDelete={setRecordToDelete} />
        )}
        skeleton={
          <Skeleton>
            <SkeletonRows rowCount={7} />
          </Skeleton>
        }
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
