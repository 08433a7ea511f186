import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useWords } from '@/locales/use-words';
import { IconButton } from './Button';
import { Text } from './Text';

export interface TopBarProps {
  /** Text is centred; anything else fills the bar. */
  title?: ReactNode;
  onBack?(): unknown;
  /** `IconButton`s. */
  actions?: ReactNode;
}

export function TopBar({ title, onBack, actions }: TopBarProps) {
  const t = useWords();
  const side = typeof title === 'string' ? 'min-w-11 grow basis-0' : 'min-w-11';
  return (
    <View className="min-h-14 flex-row items-center px-2.5">
      <View className={side}>
        {onBack && <IconButton icon={ChevronLeft} label={t('back')} onPress={onBack} />}
      </View>
      {typeof title === 'string' ? (
        <Text role="heading" size="button" numberOfLines={1} center className="max-w-[62%]">
          {title}
        </Text>
      ) : (
        <View className="min-w-0 flex-1">{title}</View>
      )}
      <View className={`${side} flex-row justify-end`}>{actions}</View>
    </View>
  );
}

export interface PageBodyProps {
  children: ReactNode;
  /** Pinned low, and above the keyboard. */
  footer?: ReactNode;
  /** False for a `List` or other content that scrolls and pads itself. */
  scroll?: boolean;
}

const fill = { flex: 1 };
const scrolled = { flexGrow: 1, gap: 12, paddingHorizontal: 20, paddingTop: 4, paddingBottom: 16 };

/** What screens and sheets share: content that stays usable with the keyboard up. */
export function PageBody({
  children,
  footer,
  scroll = true,
  bottomInset,
}: PageBodyProps & { bottomInset: number }) {
  const [footerHeight, setFooterHeight] = useState(0);
  const [viewportHeight, setViewportHeight] = useState(Number.POSITIVE_INFINITY);
  const [contentHeight, setContentHeight] = useState(0);
  // The divider shows that content continues under the footer.
  const hasOverflow = scroll && contentHeight - scrolled.paddingBottom > viewportHeight;
  const pinned = footer ? (
    <View
      className={`gap-3 border-t bg-page px-5 pt-2 pb-4 ${hasOverflow ? 'border-line' : 'border-page'}`}
      onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
    >
      {footer}
    </View>
  ) : null;
  return (
    <View className="flex-1" style={{ paddingBottom: bottomInset }}>
      {scroll ? (
        <>
          <KeyboardAwareScrollView
            style={fill}
            contentContainerStyle={scrolled}
            bottomOffset={footerHeight + 32}
            keyboardShouldPersistTaps="handled"
            showsVerticalScrollIndicator={false}
            tabIndex={0}
            onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
            onContentSizeChange={(_width, height) => setContentHeight(height)}
          >
            {children}
          </KeyboardAwareScrollView>
          <KeyboardStickyView offset={{ opened: bottomInset }}>{pinned}</KeyboardStickyView>
        </>
      ) : (
        <KeyboardAvoidingView behavior="padding" automaticOffset style={fill}>
          <View className="flex-1">{children}</View>
          {pinned}
        </KeyboardAvoidingView>
      )}
    </View>
  );
}
