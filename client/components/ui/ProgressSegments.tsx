import type { ReactElement } from "react";
import { View } from "react-native";

import { Row } from "@/components/ui/Layout";
import { radii } from "@/constants/theme";
import { createThemedStyles } from "@/hooks/useTheme";

interface ProgressSegmentsProps {
  stepCount: number;
  completedCount: number;
}

export function ProgressSegments({
  stepCount,
  completedCount,
}: ProgressSegmentsProps): ReactElement {
  const styles = useStyles();
  return (
    <Row aria-hidden gap="xs">
      {Array.from({ length: stepCount }, (_, index) => (
        <View key={index} style={[styles.segment, index < completedCount && styles.completed]} />
      ))}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  segment: { flex: 1, height: 5, borderRadius: radii.pill, backgroundColor: colors.border },
  completed: { backgroundColor: colors.primary },
}));
