import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';

import { createThemedStyles, GUTTER, radii, type Tone } from '../theme';
import { Button } from './button';
import { IconCircle, type IconName } from './icon';
import { KeyboardAvoidingArea } from './keyboard-avoiding-area';
import { Notice } from './notice';
import { Text } from './text';
import { useBottomPadding } from './use-bottom-padding';

export interface DialogProps {
  visible: boolean;
  title: string;
  /** Called by the backdrop and by the Android back button. */
  onDismiss: () => void;
  message?: string;
  icon?: IconName;
  tone?: Tone;
  /** The failure of the dialog's action, shown above `actions`. */
  error?: string;
  /** Buttons, which stay visible while the content scrolls. */
  actions?: ReactNode;
  children?: ReactNode;
}

/** A modal sheet at the bottom of the screen, within thumb reach and above the keyboard. */
export function Dialog({
  visible,
  title,
  onDismiss,
  message,
  icon,
  tone = 'accent',
  error,
  actions,
  children,
}: DialogProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const paddingBottom = useBottomPadding();
  const align = icon ? 'center' : 'left';

  return (
    <Portal>
      <KeyboardAvoidingArea pointerEvents="box-none" style={StyleSheet.absoluteFill}>
        <View pointerEvents="box-none" style={styles.fill}>
          <Modal
            visible={visible}
            onDismiss={onDismiss}
            overlayAccessibilityLabel={t('common.close')}
            style={styles.modal}
            contentContainerStyle={styles.card}
          >
            <View
              role="dialog"
              aria-modal
              aria-label={title}
              style={[styles.body, { paddingBottom }]}
            >
              <ScrollView
                alwaysBounceVertical={false}
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={styles.content}
              >
                {icon && (
                  <View style={styles.icon}>
                    <IconCircle icon={icon} tone={tone} size={64} />
                  </View>
                )}
                <View style={styles.texts}>
                  <Text role="heading" variant="title" align={align}>
                    {title}
                  </Text>
                  {message !== undefined && (
                    <Text color="textSecondary" align={align}>
                      {message}
                    </Text>
                  )}
                </View>
                {children}
              </ScrollView>
              <View style={styles.actions}>
                {error ? <Notice tone="error" icon="alert-circle" message={error} /> : null}
                {actions}
              </View>
            </View>
          </Modal>
        </View>
      </KeyboardAvoidingArea>
    </Portal>
  );
}

interface ConfirmDialogProps extends Omit<DialogProps, 'actions'> {
  confirmLabel: string;
  onConfirm: () => void;
  dismissLabel?: string;
  isDestructive?: boolean;
  loading?: boolean;
}

export function ConfirmDialog({
  confirmLabel,
  onConfirm,
  dismissLabel,
  isDestructive = false,
  loading,
  ...dialogProps
}: ConfirmDialogProps) {
  const { t } = useTranslation();
  return (
    <Dialog
      tone={isDestructive ? 'error' : 'accent'}
      {...dialogProps}
      actions={
        <>
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            loading={loading}
            onPress={onConfirm}
          />
          <Button
            label={dismissLabel ?? t('common.cancel')}
            variant="text"
            onPress={dialogProps.onDismiss}
          />
        </>
      }
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  fill: { flex: 1 },
  modal: { justifyContent: 'flex-end', marginBottom: 0 },
  card: {
    maxHeight: '100%',
    borderTopLeftRadius: radii.dialog,
    borderTopRightRadius: radii.dialog,
    backgroundColor: colors.surface,
    shadowColor: 'transparent',
  },
  body: { flexShrink: 1, paddingTop: 24 },
  content: { gap: 14, paddingHorizontal: GUTTER },
  icon: { alignItems: 'center' },
  texts: { gap: 6 },
  actions: { gap: 8, paddingHorizontal: GUTTER, paddingTop: 16 },
}));
