import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import AiReportCard from '../../components/editor/AiReportCard';
import AppText from '../../components/ui/AppText';
import CardListSkeleton from '../../components/ui/CardListSkeleton';
import ConfirmSheet from '../../components/ui/ConfirmSheet';
import ErrorNotice from '../../components/ui/ErrorNotice';
import PagedList from '../../components/ui/PagedList';
import Screen from '../../components/ui/Screen';
import StackHeader from '../../components/ui/StackHeader';
import StateView from '../../components/ui/StateView';
import { useAiReports, useDeleteAiReport } from '../../hooks/useEditorRecords';
import { useToast } from '../../hooks/useToast';
import { getErrorMessage } from '../../utils/errorMessages';

const DismissReportSheet = ({ id, onClose }) => {
  const { t } = useTranslation();
  const { showSuccess } = useToast();
  const { mutate, isPending, error } = useDeleteAiReport();

  const finishDismissal = () => {
    showSuccess(t('editor.reports.dismissed'));
    onClose();
  };

  return (
    <ConfirmSheet
      title={t('editor.reports.dismissTitle')}
      message={t('editor.reports.dismissMessage')}
      confirmTitle={t('editor.reports.confirmDismiss')}
      isLoading={isPending}
      onConfirm={() => mutate({ id }, { onSuccess: finishDismissal })}
      onClose={onClose}
    >
      <ErrorNotice message={error && getErrorMessage(error)} />
    </ConfirmSheet>
  );
};

const AiReportsScreen = () => {
  const { t } = useTranslation();
  const query = useAiReports();
  const [dismissedId, setDismissedId] = useState(null);
  return (
    <Screen>
      <StackHeader title={t('editor.reports.title')} />
      <PagedList
        query={query}
        header={
          query.data?.length > 0 && (
            <AppText color="textSecondary">{t('editor.reports.introduction')}</AppText>
          )
        }
        renderItem={({ item }) => (
          <AiReportCard report={item} onDismiss={() => setDismissedId(item.id)} />
        )}
        skeleton={<CardListSkeleton />}
        empty={
          <StateView
            artwork="amplifier-teal"
            title={t('editor.reports.emptyTitle')}
            message={t('editor.reports.emptyMessage')}
            action={{
              title: t('actions.refresh'),
              isLoading: query.isFetching,
              onPress: query.refetch,
            }}
          />
        }
      />
      {dismissedId && <DismissReportSheet id={dismissedId} onClose={() => setDismissedId(null)} />}
    </Screen>
  );
};

export default AiReportsScreen;
