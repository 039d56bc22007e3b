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
import {
  AccessibilityInfo,
  BackHandler,
  Keyboard,
  Platform,
  View,
} from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  createStyles,
  MAX_CONTENT_WIDTH,
  spacing,
} from '../../constants/theme';
import { useRegisterOpenSheet } from './SheetProvider';
import { Text } from './Text';
import { hideToast } from './toast';

export type SheetProps = PropsWithChildren<{
  title: string;
  message?: string;
  isVisible: boolean;
  /** Called when the user dismisses the sheet, not when `isVisible` turns false. */
  onClose(): void;
  /** Drops the side padding, for rows that have their own. */
  hasFullWidthRows?: boolean;
  /** Leaves drags on the content to a picker wheel, instead of moving the sheet. */
  hasWheel?: boolean;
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
  hasWheel,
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

  useRegisterOpenSheet();

  useEffect(() => {
    const sheet = modal.current;
    isMounted.current = true;
    Keyboard.dismiss();
    // A toast would cover the sheet's buttons.
    hideToast();
    sheet?.present();
    const backSubscription =
      Platform.OS === 'android'
        ? BackHandler.addEventListener('hardwareBackPress', () => handleBack())
        : null;
    return () => {
      isMounted.current = false;
      backSubscription?.remove();
      // Without this, a modal that unmounts before its opening animation starts stays open.
      sheet?.dismiss();
    };
  }, []);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  const paddingBottom = Math.max(insets.bottom, keyboardHeight) + spacing.lg;
  return (
    <BottomSheetModal
      ref={modal}
      stackBehavior="push"
      accessible={false}
      enableContentPanningGesture={!hasWheel}
      topInset={insets.top + spacing.xl}
      onDismiss={() => isMounted.current && onClose()}
      containerComponent={ModalContainer}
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

// VoiceOver skips only the siblings of a modal view, and the screen is a sibling of this one.
// View does not map aria-modal to the native property.
function ModalContainer({ children }: PropsWithChildren) {
  return (
    <View accessibilityViewIsModal style={useStyles().container}>
      {children}
    </View>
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
  container: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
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
