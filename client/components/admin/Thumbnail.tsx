import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Photo } from "@/components/ui/Photo";
import type { IllustrationName } from "@/constants/illustrations";

interface ThumbnailProps {
  url: string | null;
  placeholder: IllustrationName;
}

export function Thumbnail(props: ThumbnailProps): ReactElement {
  return <Photo {...props} style={styles.thumbnail} />;
}

const styles = StyleSheet.create({ thumbnail: { width: 56, height: 56 } });
