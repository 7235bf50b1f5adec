import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { dequeueMessage } from "@/api/messageQueue";
import { AppPressable } from "@/components/ui/AppPressable";
import { IconButton } from "@/components/ui/IconButton";
import { Photo } from "@/components/ui/Photo";
import { spacing } from "@/constants/theme";
import type { ThreadMessage } from "@/hooks/chat/useThreadMessages";
import { useServices } from "@/hooks/useServices";

interface MessagePhotoProps {
  message: ThreadMessage;
  imageUrl: string;
}

export function MessagePhoto({ message, imageUrl }: MessagePhotoProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { photos } = useServices();
  return (
    <View>
      <AppPressable
        aria-label={t("chat.openPhoto")}
        onPress={() => navigation.navigate("PhotoViewer", { urls: [imageUrl] })}
      >
        <Photo url={message.thumbnailUrl} placeholder="gallery" style={styles.photo} />
      </AppPressable>
      {/* A slow upload delays every later message, so the user can cancel it. */}
      {message.status === "pending" && (
        <View style={styles.cancel}>
          <IconButton
            icon="close"
            variant="floating"
            label={t("chat.cancelPhoto")}
            onPress={() => dequeueMessage(photos, message.clientId)}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  photo: { aspectRatio: 4 / 3 },
  cancel: { position: "absolute", top: spacing.sm, end: spacing.sm },
});
