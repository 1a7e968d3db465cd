import { type ReactElement, useState } from 'react';
import { Keyboard } from 'react-native';
import { PillButton } from '@/components/buttons/PillButton';
import { Card } from '@/components/cards/Card';
import { ErrorNotice } from '@/components/feedback/ErrorNotice';
import { TextField } from '@/components/inputs/TextField';
import { type ConfirmationWord, matchesConfirmationWord } from '@/domain/confirmationWord';
import type { InlineAction } from '@/hooks/useInlineAction';

interface TypedConfirmationProps {
  word: ConfirmationWord;
  buttonLabel: string;
  /** Receives the typed text. */
  action: InlineAction<string>;
  isDisabled?: boolean;
}

export function TypedConfirmation({ word, buttonLabel, action, isDisabled }: TypedConfirmationProps): ReactElement {
  const [text, setText] = useState('');

  function confirmText(): void {
    Keyboard.dismiss();
    void action.run(text);
  }

  return (
    <>
      <ErrorNotice error={action.error} />
      <Card>
        <TextField
          label={`Type ${word} to confirm`}
          autoCapitalize="characters"
          value={text}
          onChangeText={setText}
          onSubmit={Keyboard.dismiss}
        />
      </Card>
      <PillButton
        variant="danger"
        label={buttonLabel}
        isDisabled={isDisabled || !matchesConfirmationWord(text, word)}
        isLoading={action.isPending}
        onPress={confirmText}
      />
    </>
  );
}
