import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import {
  type PropsWithChildren,
  type ReactNode,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
} from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GUTTER, radius, spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useTheme';

import { AppText } from './AppText';
import { SurfaceContext } from './surface';

interface SheetProps {
  title: string;
  /** For a sheet that draws its own heading. Screen readers still get `title`. */
  isTitleHidden?: boolean;
  /** Blocks closing by swipe, backdrop and back button, as while there is unsaved input. */
  isLocked?: boolean;
  /** The main action, pinned under content that scrolls. */
  footer?: ReactNode;
  /** Called when the learner closes the sheet. The parent then stops rendering it. */
  onClose: () => void;
  children: ReactNode;
}

/** A modal bottom sheet that is open for as long as it is rendered. It sizes itself and scrolls. */
export function Sheet({
  title,
  isTitleHidden = false,
  isLocked = false,
  footer,
  onClose,
  children,
}: SheetProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const modalRef = useRef<BottomSheetModal>(null);
  const isMountedRef = useRef(false);
  const [footerHeight, setFooterHeight] = useState(0);
  const bottomPadding = insets.bottom + spacing.md;

  function requestClose() {
    if (!isLocked) onClose();
  }

  const handleBackPress = useEffectEvent(() => {
    requestClose();
    return true;
  });

  useEffect(() => {
    isMountedRef.current = true;
    Keyboard.dismiss();
    modalRef.current?.present();
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => {
      isMountedRef.current = false;
      subscription.remove();
    };
  }, []);

  function handleDismiss() {
    // The library also reports the closing animation that follows an unmount.
    if (isMountedRef.current) onClose();
  }

  function renderBackdrop(props: BottomSheetBackdropProps) {
    return (
      <BottomSheetBackdrop
        {...props}
        style={[props.style, styles.backdrop]}
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        pressBehavior={isLocked ? 'none' : 'close'}
        accessibilityLabel={t('common.close')}
        accessibilityHint={title}
      />
    );
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      onDismiss={handleDismiss}
      stackBehavior="push"
      enablePanDownToClose={!isLocked}
      keyboardBlurBehavior="restore"
      topInset={insets.top + spacing.xl}
      containerComponent={SheetContainer}
      backdropComponent={renderBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      // The defaults make the whole sheet one adjustable element, which hides its controls from VoiceOver.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
    >
      <SurfaceContext value="card">
        <View
          role="dialog"
          aria-label={title}
          aria-modal
          onAccessibilityEscape={requestClose}
          style={styles.dialog}
        >
          <BottomSheetScrollView keyboardShouldPersistTaps="handled">
            <View
              style={[styles.content, { paddingBottom: footer ? footerHeight : bottomPadding }]}
            >
              {!isTitleHidden && (
                <AppText role="heading" variant="heading">
                  {title}
                </AppText>
              )}
              {children}
            </View>
          </BottomSheetScrollView>
          {/* The sheet takes its height from the scrolling content, so the footer overlaps that content's padding. */}
          {footer && (
            <View
              onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
              style={[styles.footer, { marginTop: -footerHeight, paddingBottom: bottomPadding }]}
            >
              {footer}
            </View>
          )}
        </View>
      </SurfaceContext>
    </BottomSheetModal>
  );
}

/** VoiceOver skips only the siblings of a modal view, and this one is the navigator's sibling. */
function SheetContainer({ children }: PropsWithChildren) {
  const styles = useStyles();
  return (
    <View accessibilityViewIsModal style={styles.container}>
      {children}
    </View>
  );
}

function SheetBackground() {
  const styles = useStyles();
  return <View style={styles.background} />;
}

function SheetHandle() {
  const styles = useStyles();
  return <View style={styles.handle} />;
}

const useStyles = createThemedStyles((colors) => ({
  container: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: 0,
    pointerEvents: 'box-none',
  },
  backdrop: { backgroundColor: colors.backdrop },
  background: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: 0,
    borderTopLeftRadius: radius.xl,
    borderTopRightRadius: radius.xl,
    backgroundColor: colors.card,
    pointerEvents: 'none',
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginVertical: spacing.sm,
    borderRadius: radius.full,
    backgroundColor: colors.outline,
  },
  dialog: { flex: 1 },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: GUTTER + spacing.xs,
    paddingTop: spacing.md,
    backgroundColor: colors.card,
  },
  content: { gap: spacing.md, paddingHorizontal: GUTTER + spacing.xs, paddingTop: spacing.xs },
}));
