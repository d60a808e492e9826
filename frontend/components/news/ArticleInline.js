import { Text } from 'react-native';
import { useExternalActions } from '../../hooks/useExternalActions';
import { FONTS, createUseStyles } from '../../theme';

const ArticleLink = ({ href, children }) => {
  const styles = useStyles();
  const { openLink } = useExternalActions();
  return (
    <Text role="link" style={styles.a} onPress={() => openLink(href)}>
      {children}
    </Text>
  );
};

const InlineNode = ({ node }) => {
  const styles = useStyles();
  if (node.type === 'text') {
    return node.data;
  }
  if (node.name === 'br') {
    return '\n';
  }
  const content = <ArticleInline nodes={node.children} />;
  if (node.name === 'a') {
    return <ArticleLink href={node.attribs.href}>{content}</ArticleLink>;
  }
  return <Text style={styles[node.name]}>{content}</Text>;
};

/** The text, emphasis and links of one block. It must be inside an AppText. */
const ArticleInline = ({ nodes }) =>
  nodes.map((node, index) => <InlineNode key={index} node={node} />);

// Keyed by tag name.
const useStyles = createUseStyles((colors) => ({
  a: { color: colors.accent, textDecorationLine: 'underline' },
  strong: { fontFamily: FONTS.bold },
  em: { fontFamily: FONTS.italic },
  u: { textDecorationLine: 'underline' },
  s: { textDecorationLine: 'line-through' },
  code: { backgroundColor: colors.surfaceRaised },
}));

export default ArticleInline;
