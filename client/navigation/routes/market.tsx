import { Stack } from "@/navigation/Stack";
import { EditListingScreen } from "@/screens/market/EditListingScreen";
import { ListingScreen } from "@/screens/market/ListingScreen";
import { MarketScreen } from "@/screens/market/MarketScreen";
import { MyListingsScreen } from "@/screens/market/MyListingsScreen";
import { NewListingScreen } from "@/screens/market/NewListingScreen";
import { PhotoViewerScreen } from "@/screens/photos/PhotoViewerScreen";

// The back gesture would compete with the swipe between photos.
const PHOTO_VIEWER_OPTIONS = { animation: "fade", gestureEnabled: false } as const;

export const marketRoutes = (
  <>
    <Stack.Screen name="Market" component={MarketScreen} />
    <Stack.Screen name="Listing" component={ListingScreen} />
    <Stack.Screen name="MyListings" component={MyListingsScreen} />
    <Stack.Screen name="NewListing" component={NewListingScreen} />
    <Stack.Screen name="EditListing" component={EditListingScreen} />
    <Stack.Screen name="PhotoViewer" component={PhotoViewerScreen} options={PHOTO_VIEWER_OPTIONS} />
  </>
);
