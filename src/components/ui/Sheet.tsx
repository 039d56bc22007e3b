import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import {
  useEffect,
  useEffectEvent,
  useRef,
  type PropsWithChildren,
} from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, Platform, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  createStyles,
  MAX_CONTENT_WIDTH,
  spacing,
} from '../../constants/theme';
import { Text } from './Text';

export type SheetProps = PropsWithChildren<{
  title: string;
  message?: string;
  isVisible: boolean;
  /** Called when the user dismisses the sheet, not when `isVisible` turns false. */
  onClose(): void;
  /** Drops the side padding, for rows that have their own. */
  hasFullWidthRows?: boolean;
}>;

/** A bottom sheet. Its content renders at the root, outside the screen's own contexts. */
export function Sheet({ isVisible, ...props }: SheetProps) {
  return isVisible ? <OpenSheet {...props} /> : null;
}

function OpenSheet({
  title,
  message,
  onClose,
  hasFullWidthRows,
  children,
}: Omit<SheetProps, 'isVisible'>) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState(state => state.height);
  const modal = useRef<BottomSheetModal>(null);
  const isMounted = useRef(false);
  const handleBack = useEffectEvent(() => {
    onClose();
    return true;
  });

  useEffect(() => {
    isMounted.current = true;
    Keyboard.dismiss();
    modal.current?.present();
    const backSubscription =
      Platform.OS === 'android'
        ? BackHandler.addEventListener('hardwareBackPress', () => handleBack())
        : null;
    // On unmount the modal animates out by itself, and then reports a dismissal.
    return () => {
      isMounted.current = false;
      backSubscription?.remove();
    };
  }, []);

  const paddingBottom = Math.max(insets.bottom, keyboardHeight) + spacing.lg;
  return (
    <BottomSheetModal
      ref={modal}
      stackBehavior="push"
      accessible={false}
      topInset={insets.top + spacing.xl}
      onDismiss={() => isMounted.current && onClose()}
      backdropComponent={Backdrop}
      backgroundStyle={styles.background}
      handleIndicatorStyle={styles.handle}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={onClose}
          style={[styles.content, { paddingBottom }]}
        >
          <View style={styles.gutters}>
            <Text role="heading" variant="subheading">
              {title}
            </Text>
            {message && (
              <Text variant="small" color="textBody">
                {message}
              </Text>
            )}
          </View>
          <View style={!hasFullWidthRows && [styles.gutters, styles.body]}>
            {children}
          </View>
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

function Backdrop(props: BottomSheetBackdropProps) {
  const { t } = useTranslation();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessibilityLabel={t('common.close')}
      accessibilityHint=""
    />
  );
}

const useStyles = createStyles(colors => ({
  background: { backgroundColor: colors.surface, borderRadius: 20 },
  handle: { width: 36, backgroundColor: colors.inputBorder },
  content: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    gap: spacing.md,
  },
  gutters: { paddingHorizontal: spacing.lg, gap: spacing.xs },
  body: { gap: spacing.md },
}));
