import type { ReactElement } from 'react';
import { Button, Text, type LabelledAction } from '../ui';

interface MainActionProps extends LabelledAction {
  /** What pressing will do, or why it cannot be pressed yet. */
  note?: string;
  disabled?: boolean;
  busy?: boolean;
}

export function MainAction({ note, ...button }: MainActionProps): ReactElement {
  return (
    <>
      {note ? (
        <Text aria-live="polite" variant="small" color="muted" center>
          {note}
        </Text>
      ) : null}
      <Button {...button} />
    </>
  );
}
