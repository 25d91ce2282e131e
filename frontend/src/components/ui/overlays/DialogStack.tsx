import type { ReactElement } from 'react';
import { ConfirmSheet } from './ConfirmSheet';
import { forgetDialog, useDialogs } from './dialogs';
import { OptionSheet } from './OptionSheet';
import type { SheetControl } from './Sheet';
import { UpgradeSheet } from './UpgradeSheet';

export function DialogStack(): ReactElement[] {
  const dialogs = useDialogs((state) => state.dialogs);
  return dialogs.map(({ id, question, visible, answer }) => {
    const sheet: SheetControl = { visible, onClose: () => answer(null), onHidden: () => forgetDialog(id) };
    switch (question.kind) {
      case 'confirm':
        return <ConfirmSheet key={id} sheet={sheet} request={question} onConfirm={() => answer(true)} />;
      case 'options':
        return <OptionSheet key={id} sheet={sheet} request={question} onChoose={answer} />;
      case 'upgrade':
        return <UpgradeSheet key={id} sheet={sheet} limit={question.limit} />;
    }
  });
}
