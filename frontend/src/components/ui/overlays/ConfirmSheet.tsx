import type { ReactElement } from 'react';
import { useT } from '../../../i18n';
import { Button } from '../Button';
import { Text } from '../Text';
import type { ConfirmRequest } from './dialogs';
import { Sheet, type SheetControl } from './Sheet';

interface ConfirmSheetProps {
  sheet: SheetControl;
  request: ConfirmRequest;
  onConfirm(): void;
}

export function ConfirmSheet({ sheet, request, onConfirm }: ConfirmSheetProps): ReactElement {
  const t = useT();
  const { title, message, confirmLabel, cancelLabel = t('common.cancel'), destructive } = request;
  return (
    <Sheet
      {...sheet}
      title={title}
      footer={
        <>
          <Button label={confirmLabel} variant={destructive ? 'danger' : 'primary'} onPress={onConfirm} />
          <Button label={cancelLabel} variant="outline" onPress={sheet.onClose} />
        </>
      }
    >
      {message ? <Text color="muted">{message}</Text> : null}
    </Sheet>
  );
}
