import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { chooseOption } from "@/components/ui/sheets/chooseOption";
import { usePermissions } from "@/hooks/usePermissions";
import { useServices } from "@/hooks/useServices";
import { cameraResult } from "@/stores/screenResults";
import { showToast } from "@/stores/toast";

/** Returns a function that resolves to the local URIs of up to `maxCount` chosen photos. */
export function usePhotoPicker(): (maxCount?: number) => Promise<string[]> {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { photos } = useServices();
  const { requirePermission } = usePermissions();

  async function pickFromGallery(maxCount: number): Promise<string[]> {
    if ((await requirePermission("photos")) !== "granted") return [];
    try {
      return await photos.pickFromGallery(maxCount);
    } catch {
      showToast({ kind: "error", message: t("photos.unreadable") });
      return [];
    }
  }

  async function pickFromCamera(maxCount: number): Promise<string[]> {
    const outcome = await requirePermission("camera", { alternativeLabel: t("photos.gallery") });
    if (outcome === "alternative") return pickFromGallery(maxCount);
    if (outcome === "denied") return [];
    navigation.navigate("Camera");
    const uri = await cameraResult.waitForValue();
    return uri ? [uri] : [];
  }

  return async (maxCount = 1) => {
    const source = await chooseOption({
      title: t("photos.add"),
      options: [
        { value: "camera", title: t("photos.camera"), icon: "camera" },
        { value: "gallery", title: t("photos.gallery"), icon: "images" },
      ],
    });
    if (!source) return [];
    return source === "camera" ? pickFromCamera(maxCount) : pickFromGallery(maxCount);
  };
}
