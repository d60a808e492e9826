import groupBy from 'lodash/groupBy';
import { useTranslation } from 'react-i18next';
import { useBandOptions } from '../../hooks/useBandOptions';
import { useSearchField } from '../../hooks/useSearch';
import { useTheme } from '../../theme';
import { formatCountry, formatLocation } from '../../utils/catalogueText';
import AppText from '../ui/AppText';
import Avatar from '../ui/Avatar';
import Button from '../ui/Button';
import Column from '../ui/Column';
import ErrorNotice from '../ui/ErrorNotice';
import ListRow from '../ui/ListRow';
import OptionRow from '../ui/OptionRow';
import QueryState, { hasContent } from '../ui/QueryState';
import RefreshNotice from '../ui/RefreshNotice';
import SearchField from '../ui/SearchField';
import Sheet from '../ui/Sheet';
import Skeleton, { SkeletonRows } from '../ui/Skeleton';
import StateView from '../ui/StateView';

const IMAGE_SIZE = 44;

const EmptyState = ({ query, searchText }) => {
  const { t } = useTranslation();
  if (!hasContent(query) || query.isFetching) {
    return (
      <QueryState
        query={query}
        skeleton={
          <Skeleton>
            <SkeletonRows rowCount={6} imageSize={IMAGE_SIZE} lineCount={2} isRound />
          </Skeleton>
        }
      />
    );
  }
  return (
    <StateView
      artwork="amplifier-violet"
      title={t(searchText ? 'states.noMatchTitle' : 'bands.emptyTitle')}
      message={searchText ? t('bandPicker.noMatch', { searchText }) : t('bands.emptyMessage')}
    />
  );
};

/**
 * Calls `onSelect(band)` with a catalogue band. With `selectedId` or no selection it then closes;
 * with `selectedIds` it stays open, shows `error`, and also passes a band that is being unchecked.
 * `onCreate(searchText)` adds a row that creates a band, and leaves closing to the caller.
 */
const BandPickerSheet = ({
  title,
  selectedId,
  selectedIds,
  error,
  onSelect,
  onCreate,
  onClose,
}) => {
  const { t } = useTranslation();
  const { fieldProps, searchText } = useSearchField();
  const query = useBandOptions(searchText);
  const isMultiple = selectedIds !== undefined;
  const { isExtraLargeText } = useTheme();
  const hasPinnedButton = isMultiple && !isExtraLargeText;
  const doneAction = { title: t('bandPicker.done'), onPress: onClose };
  const typedName = fieldProps.value.trim();
  const groups = [
    { heading: t('bandPicker.favourites'), bands: query.favouriteBands },
    ...Object.entries(groupBy(query.otherBands, 'country')).map(([country, bands]) => ({
      heading: formatCountry(country),
      bands,
    })),
  ].filter(({ bands }) => bands.length > 0);

  const selectBand = (band) => {
    if (!isMultiple) {
      onClose();
    }
    onSelect(band);
  };

  return (
    <Sheet
      isTall
      title={title ?? t('bandPicker.title')}
      action={isMultiple && isExtraLargeText ? doneAction : undefined}
      footer={
        (hasPinnedButton || Boolean(error)) && (
          <>
            <ErrorNotice message={error} />
            {hasPinnedButton && (
              <Button variant={groups.length > 0 ? 'primary' : 'subtle'} {...doneAction} />
            )}
          </>
        )
      }
      onClose={onClose}
    >
      <SearchField label={t('bands.searchLabel')} {...fieldProps} />
      {onCreate && (
        <ListRow
          icon="add-circle-outline"
          color="accent"
          title={
            typedName ? t('bandPicker.createNamed', { name: typedName }) : t('bandPicker.create')
          }
          onPress={() => onCreate(typedName)}
        />
      )}
      {groups.length === 0 ? (
        <EmptyState query={query} searchText={searchText} />
      ) : (
        <RefreshNotice query={query} />
      )}
      {groups.map(({ heading, bands }) => (
        <Column key={heading}>
          <AppText variant="overline" color="accent" role="heading">
            {heading}
          </AppText>
          {bands.map((band) => (
            <OptionRow
              key={band.id}
              role={isMultiple ? 'checkbox' : 'radio'}
              leading={<Avatar imageUrl={band.imageUrl} recordId={band.id} size={IMAGE_SIZE} />}
              title={band.name}
              detail={formatLocation(band)}
              isSelected={isMultiple ? selectedIds.includes(band.id) : band.id === selectedId}
              onPress={() => selectBand(band)}
            />
          ))}
        </Column>
      ))}
      {query.hasNextPage && (
        <Button
          variant="subtle"
          title={t('actions.loadMore')}
          isLoading={query.isFetching}
          onPress={query.loadNextPage}
        />
      )}
    </Sheet>
  );
};

export default BandPickerSheet;
