import BottomSheet, { type BottomSheetBackdropProps, useBottomSheet } from '@gorhom/bottom-sheet';
import { Portal } from '@gorhom/portal';
import X from 'lucide-react-native/icons/x';
import { useContext, useEffect, useEffectEvent, useMemo, useReducer } from 'react';
import {
  BackHandler,
  Keyboard,
  Pressable,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useWords } from '@/locales/use-words';
import { IconButton } from '../Button';
import { PageBody, type PageBodyProps, TopBar } from '../Page';
import { InPlaceSheet, useIsCovered } from './layers';

export interface SheetLayout extends PageBodyProps {
  title: string;
  /** Stop drawing the sheet here. */
  onClose(): void;
  /** For a later step of a stepped sheet. */
  onBack?(): void;
  /** Half the height, for a question or a few choices. */
  short?: boolean;
}

const TALL_HEIGHT = '90%';
const SHORT_HEIGHT = 400;
const SLIDE = { duration: 220 };

function Backdrop({ animatedIndex }: BottomSheetBackdropProps) {
  const { close } = useBottomSheet();
  const fade = useAnimatedStyle(() => ({
    opacity: interpolate(animatedIndex.value, [-1, 0], [0, 1], 'clamp'),
  }));
  return (
    <Animated.View style={[StyleSheet.absoluteFill, fade]}>
      <Pressable aria-hidden tabIndex={-1} className="flex-1 bg-black/60" onPress={() => close()} />
    </Animated.View>
  );
}

function Handle() {
  return (
    <View className="-mb-px h-4 items-center justify-end rounded-t-3xl bg-page">
      <View className="h-1 w-9 rounded-full bg-line" />
    </View>
  );
}

function Panel({ title, onClose, onBack, short, ...body }: SheetLayout) {
  const t = useWords();
  const insets = useSafeAreaInsets();
  const snapPoints = useMemo(
    () => [short ? SHORT_HEIGHT + insets.bottom : TALL_HEIGHT],
    [short, insets.bottom],
  );
  const covered = useIsCovered();
  // The sheet has no height until it is measured, and an unbounded list would mount every row.
  const { height: maxHeight } = useWindowDimensions();
  const stepBack = useEffectEvent(() => (onBack ?? onClose)());
  useEffect(() => {
    const hardwareBack = BackHandler.addEventListener('hardwareBackPress', () => {
      stepBack();
      return true;
    });
    return () => hardwareBack.remove();
  }, []);
  return (
    <View style={StyleSheet.absoluteFill} aria-hidden={covered} collapsable={false}>
      <BottomSheet
        snapPoints={snapPoints}
        topInset={insets.top}
        animationConfigs={SLIDE}
        enableDynamicSizing={false}
        enableOverDrag={false}
        enablePanDownToClose
        // Only the handle drags, so ordinary lists and fields work inside.
        enableContentPanningGesture={false}
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        backgroundComponent={null}
        backdropComponent={Backdrop}
        handleComponent={Handle}
        onClose={onClose}
      >
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          className="flex-1 bg-page"
          style={{ maxHeight }}
        >
          <TopBar
            title={title}
            onBack={onBack}
            actions={<IconButton icon={X} label={t('close')} onPress={onClose} />}
          />
          <InPlaceSheet value={false}>
            <PageBody {...body} bottomInset={insets.bottom} />
          </InPlaceSheet>
        </View>
      </BottomSheet>
    </View>
  );
}

/** Open for as long as it is drawn. The newest is on top. */
export function Sheet(props: SheetLayout) {
  const inPlace = useContext(InPlaceSheet);
  useEffect(() => {
    if (!inPlace) Keyboard.dismiss();
  }, [inPlace]);
  // Locking the app undoes a portal's effects, and only a new render puts it back.
  const [, redraw] = useReducer((count: number) => count + 1, 0);
  useEffect(() => redraw(), []);
  const panel = <Panel {...props} />;
  return inPlace ? panel : <Portal>{panel}</Portal>;
}
