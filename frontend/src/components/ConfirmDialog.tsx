import type { ReactElement } from 'react';
import { Modal, View } from 'react-native';

import { commonText } from '../locales/common';
import { createUseStyles } from '../theme/createUseStyles';
import { radius, spacing } from '../theme/metrics';
import { AppText } from './AppText';
import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { Card } from './Card';
import { useHideToastOnMount } from './ToastProvider';

export interface ConfirmOptions {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface ConfirmDialogProps extends ConfirmOptions {
  onClose: (isConfirmed: boolean) => void;
}

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = commonText.cancel,
  isDestructive = false,
  onClose,
}: ConfirmDialogProps): ReactElement {
  const styles = useStyles();
  useHideToastOnMount();

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={() => onClose(false)}
    >
      <View style={styles.backdrop}>
        <Card style={styles.dialog}>
          <AppText role="heading" variant="title" color="title">
            {title}
          </AppText>
          <AppText color="secondary" style={styles.message}>
            {message}
          </AppText>
          <ButtonRow>
            <Button
              variant="secondary"
              label={cancelLabel}
              onPress={() => onClose(false)}
            />
            <Button
              variant={isDestructive ? 'danger' : 'primary'}
              label={confirmLabel}
              onPress={() => onClose(true)}
            />
          </ButtonRow>
        </Card>
      </View>
    </Modal>
  );
}

const useStyles = createUseStyles(({ colors }) => ({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: 20,
    backgroundColor: colors.scrim,
  },
  dialog: {
    width: '100%',
    maxWidth: 360,
    padding: 20,
    borderRadius: radius.sheet,
  },
  message: { marginBottom: spacing.md },
}));
