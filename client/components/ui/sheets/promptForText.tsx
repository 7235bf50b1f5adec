import { useMutation } from "@tanstack/react-query";
import { type ReactElement, useState } from "react";

import { getErrorMessage } from "@/api/errors";
import { INLINE_ERROR_OPTIONS } from "@/api/queryClient";
import { Button } from "@/components/ui/Button";
import { Chip } from "@/components/ui/Chip";
import { Row } from "@/components/ui/Layout";
import { SheetHeading, type SheetHeadingProps } from "@/components/ui/sheets/SheetHeading";
import { TextField } from "@/components/ui/TextField";
import { MAX_NOTE_LENGTH } from "@/constants/limits";
import { openSheet } from "@/stores/sheet";

interface TextPrompt extends SheetHeadingProps {
  fieldLabel: string;
  submitLabel: string;
  initialText?: string;
  /** Common answers, offered as chips that fill the field. */
  suggestions?: string[];
  isOptional?: boolean;
  variant?: "danger" | "primary";
  /** The sheet stays open, with its text and the error, if this rejects. */
  onSubmit: (text: string) => unknown;
}

/** Asks for a reason or a note. Resolves to true once `onSubmit` has succeeded. */
export async function promptForText(prompt: TextPrompt): Promise<boolean> {
  const isSubmitted = await openSheet<boolean>((close) => (
    <TextPromptForm prompt={prompt} onSubmitted={() => close(true)} />
  ));
  return isSubmitted ?? false;
}

interface TextPromptFormProps {
  prompt: TextPrompt;
  onSubmitted: () => void;
}

function TextPromptForm({ prompt, onSubmitted }: TextPromptFormProps): ReactElement {
  const [text, setText] = useState(prompt.initialText ?? "");
  const submission = useMutation({
    ...INLINE_ERROR_OPTIONS,
    mutationFn: async () => prompt.onSubmit(text.trim()),
    onSuccess: onSubmitted,
  });

  return (
    <>
      <SheetHeading title={prompt.title} message={prompt.message} />
      {prompt.suggestions && (
        <Row wrap gap="xs">
          {prompt.suggestions.map((suggestion) => (
            <Chip
              key={suggestion}
              label={suggestion}
              isSelected={suggestion === text}
              onPress={() => setText(suggestion)}
            />
          ))}
        </Row>
      )}
      <TextField
        label={prompt.fieldLabel}
        value={text}
        onChangeText={setText}
        maxLength={MAX_NOTE_LENGTH}
        error={submission.error ? getErrorMessage(submission.error) : undefined}
      />
      <Button
        variant={prompt.variant}
        label={prompt.submitLabel}
        disabled={!prompt.isOptional && text.trim() === ""}
        isLoading={submission.isPending}
        onPress={submission.mutate}
      />
    </>
  );
}
