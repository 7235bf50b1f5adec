import { Stack } from "@/navigation/Stack";
import { PhotoViewerScreen } from "@/screens/photos/PhotoViewerScreen";

export const marketRoutes = (
  <>
    <Stack.Screen
      name="PhotoViewer"
      component={PhotoViewerScreen}
      options={{ animation: "fade", gestureEnabled: false }}
    />
  </>
);
