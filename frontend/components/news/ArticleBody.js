import { buildYouTubeThumbnailUrl } from '@estruendo/common/youtube';
import { DomUtils, parseDocument } from 'htmlparser2';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADII, SPACING, createUseStyles } from '../../theme';
import AppText from '../ui/AppText';
import Column from '../ui/Column';
import FeaturedVideo from '../videos/FeaturedVideo';
import ArticleImage from './ArticleImage';
import ArticleInline from './ArticleInline';

const TextBlock = ({ nodes, ...textProps }) => (
  <AppText selectable {...textProps}>
    <ArticleInline nodes={nodes} />
  </AppText>
);

const EmbeddedVideo = ({ link }) => {
  const { t } = useTranslation();
  const videoId = link.attribs['data-video-id'];
  const linkText = DomUtils.textContent(link);
  const title = linkText === link.attribs.href ? t('videos.watch') : linkText;
  return (
    <FeaturedVideo
      overline="YouTube"
      video={{ id: videoId, videoId, title, thumbnailUrl: buildYouTubeThumbnailUrl(videoId) }}
    />
  );
};

const Paragraph = ({ node, variant }) => {
  const videoLink = node.children.find((child) => child.attribs?.['data-video-id']);
  return videoLink ? (
    <EmbeddedVideo link={videoLink} />
  ) : (
    <TextBlock nodes={node.children} variant={variant} />
  );
};

const Quotation = ({ node }) => {
  const styles = useStyles();
  return <Blocks nodes={node.children} variant="quote" gap="sm" style={styles.quotation} />;
};

const List = ({ node, variant }) => {
  const styles = useStyles();
  return (
    <Column gap="sm">
      {node.children.filter(DomUtils.isTag).map((item, index) => (
        <View key={index} style={styles.listItem}>
          <AppText variant={variant} color="accent" style={styles.listMarker}>
            {node.name === 'ol' ? `${index + 1}.` : '•'}
          </AppText>
          <Blocks nodes={item.children} variant={variant} gap="sm" isFlexible />
        </View>
      ))}
    </Column>
  );
};

const Preformatted = ({ node }) => (
  <TextBlock nodes={node.children} style={useStyles().preformatted} />
);

const Divider = () => <View style={useStyles().divider} />;

// The block tags that the backend's cleaner keeps.
const BLOCK_COMPONENTS = {
  p: Paragraph,
  h2: ({ node }) => <TextBlock nodes={node.children} variant="section" role="heading" />,
  h3: ({ node }) => <TextBlock nodes={node.children} variant="button" role="heading" />,
  blockquote: Quotation,
  ul: List,
  ol: List,
  pre: Preformatted,
  hr: Divider,
  figure: ({ node }) => <Blocks nodes={node.children} variant="caption" gap="sm" />,
  figcaption: ({ node }) => (
    <TextBlock nodes={node.children} variant="caption" color="textSecondary" />
  ),
  img: ({ node }) => <ArticleImage {...node.attribs} />,
};

/** Wraps each run of inline nodes, such as the text of a list item, in a paragraph. */
const toBlockNodes = (nodes) => {
  const blockNodes = [];
  let paragraph = null;
  for (const node of nodes) {
    if (node.name in BLOCK_COMPONENTS) {
      blockNodes.push(node);
      paragraph = null;
    } else if (paragraph) {
      paragraph.children.push(node);
    } else {
      paragraph = { name: 'p', children: [node] };
      blockNodes.push(paragraph);
    }
  }
  return blockNodes;
};

const Blocks = ({ nodes, variant, ...columnProps }) => (
  <Column {...columnProps}>
    {toBlockNodes(nodes).map((node, index) => {
      const Block = BLOCK_COMPONENTS[node.name];
      return <Block key={index} node={node} variant={variant} />;
    })}
  </Column>
);

/** A NewsItem's cleaned `html` as native text, in the app's theme and the phone's text size. */
const ArticleBody = ({ html }) => (
  <Blocks nodes={parseDocument(html).children} variant="article" gap="lg" />
);

const useStyles = createUseStyles((colors) => ({
  quotation: { paddingLeft: 14, borderLeftWidth: 3, borderColor: colors.accent },
  listItem: { flexDirection: 'row', gap: SPACING.sm },
  listMarker: { flexShrink: 0 },
  preformatted: {
    padding: SPACING.md,
    borderRadius: RADII.field,
    backgroundColor: colors.surfaceRaised,
  },
  divider: { height: StyleSheet.hairlineWidth, backgroundColor: colors.outline },
}));

export default memo(ArticleBody);
