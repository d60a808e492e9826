import { useTheme } from '../../theme';

/** Returns the text variant of a question or quote: narrower as text grows, so that words fit. */
export const useStatementVariant = (defaultVariant) => {
  const { isLargeText, isExtraLargeText } = useTheme();
  if (isExtraLargeText) {
    return 'button';
  }
  return isLargeText ? 'quote' : defaultVariant;
};
