import { AI_REPORT_REASONS } from '@estruendo/common/schemas/ai';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useToast } from '../../hooks/useToast';
import { getErrorMessage } from '../../utils/errorMessages';
import AppText from '../ui/AppText';
import Button from '../ui/Button';
import ErrorNotice from '../ui/ErrorNotice';
import IconButton from '../ui/IconButton';
import OptionRow from '../ui/OptionRow';
import Sheet from '../ui/Sheet';

const ReportSheet = ({ responseId, onClose }) => {
  const { t } = useTranslation();
  const { showSuccess } = useToast();
  const { mutate, isPending, error } = useApiMutation('reportAiResponse');
  const [reason, setReason] = useState(null);
  const errorMessage =
    error && (error.code === 'notFound' ? t('ai.report.expired') : getErrorMessage(error));

  const handleSuccess = () => {
    onClose();
    showSuccess(t('ai.report.success'));
  };

  return (
    <Sheet title={t('ai.report.title')} onClose={onClose}>
      <AppText color="textSecondary">{t('ai.report.message')}</AppText>
      <View role="radiogroup">
        {AI_REPORT_REASONS.map((value) => (
          <OptionRow
            key={value}
            title={t(`ai.report.reasons.${value}`)}
            isSelected={value === reason}
            onPress={() => setReason(value)}
          />
        ))}
      </View>
      <ErrorNotice message={errorMessage} />
      <Button
        title={t('ai.report.send')}
        isLoading={isPending}
        onPress={() => mutate({ id: responseId, reason }, { onSuccess: handleSuccess })}
      />
    </Sheet>
  );
};

const ReportButton = ({ responseId, label }) => {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        variant="plain"
        icon="flag-outline"
        iconSize={18}
        label={label}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <ReportSheet responseId={responseId} onClose={() => setIsOpen(false)} />}
    </>
  );
};

export default ReportButton;
