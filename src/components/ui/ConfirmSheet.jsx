import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

export function ConfirmSheet({
  message,
  confirmTitle,
  cancelTitle = 'Cancel',
  danger,
  loading,
  onConfirm,
  children,
  ...sheet
}) {
  return (
    <Sheet
      {...sheet}
      footer={
        <>
          <Button
            title={confirmTitle}
            variant={danger ? 'danger' : 'primary'}
            loading={loading}
            onPress={onConfirm}
          />
          <Button title={cancelTitle} variant="quiet" onPress={sheet.onClose} />
        </>
      }
    >
      <Text tone="soft">{message}</Text>
      {children}
    </Sheet>
  );
}
