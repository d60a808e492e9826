import AppText from './AppText';

/** The overline, title and detail line of a Poster. */
const PosterText = ({
  overline,
  title,
  titleVariant = 'headline',
  maxTitleLineCount,
  isHeading = false,
  detail,
}) => (
  <>
    {Boolean(overline) && (
      <AppText variant="overline" color="onArtworkAccent">
        {overline}
      </AppText>
    )}
    <AppText
      variant={titleVariant}
      color="onArtwork"
      role={isHeading ? 'heading' : undefined}
      maxLineCount={maxTitleLineCount}
    >
      {title}
    </AppText>
    {Boolean(detail) && (
      <AppText
        variant={isHeading ? 'body' : 'caption'}
        color="onArtwork"
        maxLineCount={isHeading ? undefined : 2}
      >
        {detail}
      </AppText>
    )}
  </>
);

export default PosterText;
