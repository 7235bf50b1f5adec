import { illustrations } from "@/constants/illustrations";
import { Asset } from "expo-asset";

/** Keeps the illustrations available offline, as they are on a phone. */
export function preloadIllustrations(): void {
  for (const assetId of Object.values(illustrations)) {
    const { uri } = Asset.fromModule(assetId);
    document.head.append(Object.assign(document.createElement("img"), { src: uri }));
  }
}
