import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../components/ui/AppText';
import Icon from '../components/ui/Icon';
import Touchable from '../components/ui/Touchable';
import { SPACING, createUseStyles } from '../theme';

// The default tab bar has a fixed height, which clips its labels at large text.
const TabBar = ({ tabs, state, navigation, insets }) => {
  const { t } = useTranslation();
  const styles = useStyles();

  // On the selected tab, the event alone returns its stack to the top.
  const selectTab = (route, isSelected) => {
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (!isSelected) {
      navigation.navigate(route.name);
    }
  };

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {tabs.map(({ name, titleKey, icon }, index) => {
        const isSelected = state.index === index;
        const color = isSelected ? 'accent' : 'textSecondary';
        return (
          <Touchable
            key={name}
            role="tab"
            label={t(titleKey)}
            aria-selected={isSelected}
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={t(titleKey)}
            onPress={() => selectTab(state.routes[index], isSelected)}
            style={styles.tab}
          >
            <Icon name={isSelected ? icon : `${icon}-outline`} size={24} color={color} />
            <AppText variant="tab" color={color}>
              {t(titleKey)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
};

const useStyles = createUseStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.surfaceRaised,
    backgroundColor: colors.surface,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: SPACING.sm },
}));

export default TabBar;
