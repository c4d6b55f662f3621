import type { ReactElement } from 'react';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface Props {
  title: string;
  message: string;
  /** The verb on the button that goes ahead. */
  action: string;
  busy?: boolean;
  onConfirm(): void;
  onClose(): void;
}

/** Asks before something that cannot be undone. `Alert.alert` does nothing in a browser. */
export function ConfirmSheet({
  title,
  message,
  action,
  busy,
  onConfirm,
  onClose,
}: Props): ReactElement {
  return (
    <Sheet title={title} onClose={onClose}>
      <Text tone="muted">{message}</Text>
      <Button label={action} kind="danger" busy={busy} onPress={onConfirm} />
      <Button label="Cancel" kind="plain" onPress={onClose} />
    </Sheet>
  );
}
