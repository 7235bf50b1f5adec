import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import type { ThreadHeaderPublic } from "@/api/generated";
import { enqueueMessage } from "@/api/messageQueue";
import { QuickReplies } from "@/components/chat/QuickReplies";
import { Button } from "@/components/ui/Button";
import { IconButton } from "@/components/ui/IconButton";
import { Input } from "@/components/ui/Input";
import { Row } from "@/components/ui/Layout";
import { Photo } from "@/components/ui/Photo";
import { sizes, spacing } from "@/constants/theme";
import { usePhotoPicker } from "@/hooks/photos/usePhotoPicker";
import { useServices } from "@/hooks/useServices";
import { getTextDirection, getThreadKey } from "@/lib/chat";
import { EMPTY_MESSAGE_DRAFT, updateMessageDraft, useMessageDraft } from "@/stores/messageDrafts";

const MAX_MESSAGE_LENGTH = 2000;
const TEXT_ALIGNMENTS = { ltr: "left", rtl: "right" } as const;

export function MessageComposer({ header }: { header: ThreadHeaderPublic }): ReactElement {
  const { t } = useTranslation();
  const { photos } = useServices();
  const pickPhotos = usePhotoPicker();
  const threadKey = getThreadKey(header);
  const draft = useMessageDraft(threadKey);
  const textDirection = getTextDirection(draft.text);
  const isEmpty = draft.text.trim() === "" && draft.photoUri === null;

  function replacePhoto(photoUri: string | null): void {
    if (draft.photoUri) photos.deletePhoto(draft.photoUri);
    updateMessageDraft(threadKey, { photoUri });
  }

  async function attachPhoto(): Promise<void> {
    const [uri] = await pickPhotos();
    if (uri) replacePhoto(uri);
  }

  function sendDraft(): void {
    enqueueMessage(header, draft);
    updateMessageDraft(threadKey, EMPTY_MESSAGE_DRAFT);
  }

  return (
    <>
      {isEmpty && <QuickReplies header={header} />}
      {draft.photoUri !== null && (
        <Row>
          <Photo url={draft.photoUri} label={t("chat.photo")} style={styles.photo} />
          <Button
            variant="dangerLink"
            size="compact"
            icon="trash-outline"
            label={t("photos.remove")}
            onPress={() => replacePhoto(null)}
          />
        </Row>
      )}
      <Row gap="sm" align="flex-end" style={styles.controls}>
        <IconButton icon="image-outline" label={t("photos.add")} onPress={attachPhoto} />
        <Input
          aria-label={t("chat.composer.label")}
          placeholder={t("chat.composer.label")}
          value={draft.text}
          onChangeText={(text) => updateMessageDraft(threadKey, { text })}
          multiline
          numberOfLines={draft.text ? undefined : 1}
          maxLength={MAX_MESSAGE_LENGTH}
          containerStyle={styles.field}
          style={[styles.input, textDirection && { textAlign: TEXT_ALIGNMENTS[textDirection] }]}
        />
        <IconButton
          icon="send"
          variant="primary"
          label={t("chat.composer.send")}
          disabled={isEmpty}
          onPress={sendDraft}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  photo: { width: 64, height: 64 },
  controls: { marginStart: -spacing.sm },
  field: { flex: 1, borderRadius: sizes.field / 2 },
  input: { maxHeight: 110, paddingVertical: spacing.md },
});
