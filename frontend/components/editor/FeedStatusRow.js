import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../hooks/useNow';
import { formatAge } from '../../utils/dates';
import { getFeedState } from '../../utils/editor/attentionItems';
import AppText from '../ui/AppText';
import Button from '../ui/Button';
import Sheet from '../ui/Sheet';
import ActionRow from './ActionRow';

const STATE_COLORS = { succeeded: 'success', pending: 'warning', failed: 'danger' };

const FeedStatusRow = ({ feedStatus }) => {
  const { t } = useTranslation();
  const now = useNow();
  const [isOpen, setIsOpen] = useState(false);
  const { failureCode, lastSucceededAt } = feedStatus;
  const state = getFeedState(feedStatus);
  const title = t(`editor.feed.${state}.title`);
  const cause =
    failureCode && t([`editor.feed.causes.${failureCode}`, 'editor.feed.causes.unknown']);
  const lastSuccess = lastSucceededAt
    ? t('editor.feed.lastSuccess', { age: formatAge(lastSucceededAt, now) })
    : t('editor.feed.noSuccess');
  const closeSheet = () => setIsOpen(false);

  return (
    <>
      <ActionRow
        icon="newspaper"
        color={STATE_COLORS[state]}
        title={title}
        detail={cause ?? lastSuccess}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={title} onClose={closeSheet}>
          {Boolean(cause) && <AppText variant="title">{cause}</AppText>}
          <AppText>{lastSuccess}</AppText>
          <AppText color="textSecondary">{t(`editor.feed.${state}.message`)}</AppText>
          <Button variant="subtle" title={t('editor.feed.dismiss')} onPress={closeSheet} />
        </Sheet>
      )}
    </>
  );
};

export default FeedStatusRow;
