import { DrawerActions, useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles, spacing } from '../../constants/theme';
import { IconButton } from './IconButton';
import * as icons from './icons';
import { OfflineBanner } from './OfflineBanner';
import { Text } from './Text';

type Props = PropsWithChildren<{
  title: string;
  /** "menu" for a module above the tab bar, "back" for a detail, "close" for a form. */
  leading?: 'menu' | 'back' | 'close';
  /** `IconButton`s at the end of the header. */
  actions?: ReactNode;
  /** `Tabs` under the header. */
  tabs?: ReactNode;
  /** "surface" under full-width rows and forms, "background" under cards. */
  fill?: 'surface' | 'background';
  /** Replaces the offline banner's text on a screen that works offline. */
  offlineMessage?: string;
}>;

/** What a module hands to each of its tabs, which adds its own actions and body. */
export type TabScreenProps = Pick<Props, 'title' | 'leading' | 'tabs'>;

/** A screen's frame: safe areas, header and offline banner. */
export function Screen({
  title,
  leading = 'back',
  actions,
  tabs,
  fill = 'background',
  offlineMessage,
  children,
}: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const isModule = leading === 'menu';
  const leadingIcon = {
    menu: icons.Menu,
    back: icons.ChevronLeft,
    close: icons.X,
  }[leading];
  // The tab bar covers the bottom inset under a module.
  const insets = {
    paddingTop: top,
    paddingBottom: isModule ? 0 : bottom,
    paddingLeft: left,
    paddingRight: right,
  };
  return (
    <View style={[styles.screen, insets]}>
      <View style={[styles.header, !tabs && styles.headerBorder]}>
        <IconButton
          icon={leadingIcon}
          label={t(`common.${leading}`)}
          onPress={() =>
            isModule
              ? navigation.dispatch(DrawerActions.openDrawer())
              : navigation.goBack()
          }
        />
        <Text
          role="heading"
          variant="heading"
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
          style={styles.title}
        >
          {title}
        </Text>
        {actions}
      </View>
      <OfflineBanner message={offlineMessage} />
      {tabs}
      <View style={[styles.body, styles[fill]]}>{children}</View>
    </View>
  );
}

const useStyles = createStyles(colors => ({
  screen: { flex: 1, backgroundColor: colors.surface },
  header: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.md,
  },
  headerBorder: { borderBottomWidth: 1, borderBottomColor: colors.border },
  title: { flex: 1, marginHorizontal: spacing.sm },
  body: { flex: 1 },
  surface: { backgroundColor: colors.surface },
  background: { backgroundColor: colors.background },
}));
