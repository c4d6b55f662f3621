import type { ComponentProps, ReactElement } from 'react';
import { IconButton } from './Button';
import { ErrorText, Input } from './Field';

interface Props extends ComponentProps<typeof Input> {
  sendLabel: string;
  /** Why the text in the box was not sent. */
  failure?: string;
  /** Left out while there is nothing to send. */
  onSend?: () => void;
}

/** A line to type a message or comment in. The keyboard stays up for the next one. */
export function SendBox({ sendLabel, failure, onSend, ...input }: Props): ReactElement {
  return (
    <>
      <ErrorText>{failure && `Not sent. ${failure}`}</ErrorText>
      <Input
        {...input}
        invalid={Boolean(failure)}
        enterKeyHint="send"
        submitBehavior="submit"
        onSubmitEditing={onSend}
        trailing={
          <IconButton
            icon="send"
            label={sendLabel}
            tone="accent"
            disabled={!onSend}
            onPress={onSend}
          />
        }
      />
    </>
  );
}
