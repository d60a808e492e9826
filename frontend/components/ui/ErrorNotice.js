import { use, useEffect, useRef } from 'react';
import { View } from 'react-native';
import { AutoScrollContext } from './AutoScrollView';
import Notice from './Notice';

/** An inline error, announced and scrolled into view; nothing without a `message`. */
const ErrorNotice = ({ message, action }) => {
  const autoScroll = use(AutoScrollContext);
  const viewRef = useRef(null);

  useEffect(() => {
    if (message) {
      autoScroll?.scrollToNotice(viewRef);
    }
  }, [autoScroll, message]);

  return message ? (
    <View ref={viewRef}>
      <Notice icon="alert-circle" color="danger" message={message} action={action} />
    </View>
  ) : null;
};

export default ErrorNotice;
