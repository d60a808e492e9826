import { useNavigation } from '@react-navigation/native';
import { parseYouTubeVideoId } from '@estruendo/common/youtube';
import { useTranslation } from 'react-i18next';
import { buildCalendarEntry } from '../utils/calendarEntry';
import { useAdapters } from './useServices';
import { useToast } from './useToast';

/** The actions that leave the app. Each reports its own failure in a toast. */
export const useExternalActions = () => {
  const { t } = useTranslation();
  const { browser, calendar, sharing } = useAdapters();
  const { showError, showSuccess } = useToast();
  const navigation = useNavigation();

  const showLinkError = () => showError(t('errors.linkFailed'));

  const openExternalApp = (url) => browser.openExternalApp(url).catch(showLinkError);

  /** Opens a YouTube video in the player, and any other web page in the in-app browser. */
  const openLink = (url) => {
    const videoId = parseYouTubeVideoId(url);
    if (videoId) {
      navigation.navigate('VideoPlayer', { videoId });
    } else if (/^https?:/i.test(url)) {
      browser.openPage(url).catch(showLinkError);
    } else {
      openExternalApp(url);
    }
  };

  const shareText = (message) =>
    sharing.shareText(message).catch(() => showError(t('errors.shareFailed')));

  const addToCalendar = async (event) => {
    try {
      const outcome = await calendar.addEntry(buildCalendarEntry(event));
      if (outcome === 'saved') {
        showSuccess(t('events.calendarSaved'));
      } else if (outcome === 'denied') {
        showError(t('events.calendarDenied'));
      }
    } catch {
      showError(t('events.calendarFailed'));
    }
  };

  return { openLink, openExternalApp, shareText, addToCalendar };
};
