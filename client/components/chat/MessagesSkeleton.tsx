import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Row } from "@/components/ui/Layout";
import { Skeleton, SkeletonBlock } from "@/components/ui/Skeleton";

const BUBBLE_WIDTHS = ["55%", "70%", "40%", "60%"] as const;

export function MessagesSkeleton(): ReactElement {
  return (
    <View style={styles.skeleton}>
      <Skeleton>
        {BUBBLE_WIDTHS.map((width, index) => (
          <Row key={width} justify={index % 2 === 0 ? "flex-end" : "flex-start"}>
            <SkeletonBlock width={width} height={56} radius="card" />
          </Row>
        ))}
      </Skeleton>
    </View>
  );
}

const styles = StyleSheet.create({ skeleton: { flexGrow: 1, justifyContent: "flex-end" } });
