import { BottomTabBarHeightCallbackContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing, useStyles } from '../theme';
import { TabBarItem } from './TabBarItem';

/**
 * The bottom tab bar: `tabBar={props => <TabBar {...props} />}`. It reads the screen options `title`,
 * `tabBarIcon` and `tabBarBadge` (a number).
 */
export function TabBar({ state, descriptors, navigation, insets }) {
  const styles = useStyles(createStyles);
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);

  function selectRoute(route, isSelected) {
    const event = navigation.emit({
      type: 'tabPress',
      target: route.key,
      canPreventDefault: true,
    });
    if (!isSelected && !event.defaultPrevented) {
      navigation.navigate(route.name, route.params);
    }
  }

  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        { paddingBottom: Math.max(insets.bottom, spacing.sm) },
      ]}
      onLayout={event => reportHeight?.(event.nativeEvent.layout.height)}
    >
      {state.routes.map((route, index) => {
        const { options } = descriptors[route.key];
        const isSelected = index === state.index;
        return (
          <TabBarItem
            key={route.key}
            label={options.title}
            renderIcon={options.tabBarIcon}
            badgeCount={options.tabBarBadge}
            selected={isSelected}
            onPress={() => selectRoute(route, isSelected)}
          />
        );
      })}
    </View>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    bar: {
      flexDirection: 'row',
      paddingTop: spacing.sm,
      paddingHorizontal: spacing.xs,
      borderTopLeftRadius: radii.sheet,
      borderTopRightRadius: radii.sheet,
      backgroundColor: colors.surface,
      boxShadow: `0 -2px 14px ${colors.shadow}`,
    },
  });
