import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View, type StyleProp, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, GUTTER } from '../theme';
import { IconButton } from './icon-button';
import { KeyboardAvoidingArea } from './keyboard-avoiding-area';
import { Text } from './text';
import { useBottomPadding } from './use-bottom-padding';

const CONTENT_BOTTOM_PADDING = 12;

interface ScreenProps {
  title?: string;
  onBack?: () => void;
  /** For a screen with no `onBack`. */
  headerLeft?: ReactNode;
  headerRight?: ReactNode;
  /** Stays above the keyboard and the home bar while the content scrolls. */
  footer?: ReactNode;
  /** False when the content scrolls itself, as a list does; it then has no padding. */
  scrollable?: boolean;
  contentStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Screen({
  title,
  onBack,
  headerLeft,
  headerRight,
  footer,
  scrollable = true,
  contentStyle,
  children,
}: ScreenProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const paddingBottom = useBottomPadding();
  const [viewportHeight, setViewportHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const isContentClipped = !scrollable || contentHeight - CONTENT_BOTTOM_PADDING > viewportHeight;

  return (
    <KeyboardAvoidingArea style={[styles.screen, { paddingTop: insets.top }]}>
      {(title !== undefined || onBack) && (
        <View style={styles.header}>
          {onBack && <IconButton icon="chevron-back" label={t('common.back')} onPress={onBack} />}
          {headerLeft}
          {title !== undefined && (
            <Text role="heading" variant="title" numberOfLines={2} style={styles.fill}>
              {title}
            </Text>
          )}
          {headerRight}
        </View>
      )}
      {scrollable ? (
        <ScrollView
          // Lets a hardware keyboard scroll content that has no control.
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
          onContentSizeChange={(_width, height) => setContentHeight(height)}
          contentContainerStyle={[styles.content, !footer && { paddingBottom }, contentStyle]}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={[styles.fill, contentStyle]}>{children}</View>
      )}
      {footer ? (
        <View style={[styles.footer, isContentClipped && styles.dividedFooter, { paddingBottom }]}>
          {footer}
        </View>
      ) : null}
    </KeyboardAvoidingArea>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: {
    minHeight: 68,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingHorizontal: GUTTER,
    paddingVertical: 12,
  },
  fill: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: 16,
    paddingHorizontal: GUTTER,
    paddingTop: 8,
    paddingBottom: CONTENT_BOTTOM_PADDING,
  },
  footer: {
    gap: 4,
    paddingHorizontal: GUTTER,
    paddingTop: 8,
    borderTopWidth: 1,
    borderTopColor: colors.background,
  },
  dividedFooter: { borderTopColor: colors.outline },
}));
