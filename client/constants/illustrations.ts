import food from "@lobehub/fluent-emoji-3d/assets/1f35b.webp";
import cooking from "@lobehub/fluent-emoji-3d/assets/1f373.webp";
import bike from "@lobehub/fluent-emoji-3d/assets/1f3cd-fe0f.webp";
import house from "@lobehub/fluent-emoji-3d/assets/1f3e0.webp";
import shop from "@lobehub/fluent-emoji-3d/assets/1f3ea.webp";
import goat from "@lobehub/fluent-emoji-3d/assets/1f410.webp";
import wave from "@lobehub/fluent-emoji-3d/assets/1f44b.webp";
import shirt from "@lobehub/fluent-emoji-3d/assets/1f455.webp";
import bulb from "@lobehub/fluent-emoji-3d/assets/1f4a1.webp";
import chat from "@lobehub/fluent-emoji-3d/assets/1f4ac.webp";
import money from "@lobehub/fluent-emoji-3d/assets/1f4b5.webp";
import laptop from "@lobehub/fluent-emoji-3d/assets/1f4bb.webp";
import clipboard from "@lobehub/fluent-emoji-3d/assets/1f4cb.webp";
import pin from "@lobehub/fluent-emoji-3d/assets/1f4cd.webp";
import books from "@lobehub/fluent-emoji-3d/assets/1f4da.webp";
import antenna from "@lobehub/fluent-emoji-3d/assets/1f4e1.webp";
import parcel from "@lobehub/fluent-emoji-3d/assets/1f4e6.webp";
import phone from "@lobehub/fluent-emoji-3d/assets/1f4f1.webp";
import camera from "@lobehub/fluent-emoji-3d/assets/1f4f7.webp";
import search from "@lobehub/fluent-emoji-3d/assets/1f50d.webp";
import bell from "@lobehub/fluent-emoji-3d/assets/1f514.webp";
import wrench from "@lobehub/fluent-emoji-3d/assets/1f527.webp";
import gallery from "@lobehub/fluent-emoji-3d/assets/1f5bc-fe0f.webp";
import map from "@lobehub/fluent-emoji-3d/assets/1f5fa-fe0f.webp";
import car from "@lobehub/fluent-emoji-3d/assets/1f697.webp";
import truck from "@lobehub/fluent-emoji-3d/assets/1f69a.webp";
import construction from "@lobehub/fluent-emoji-3d/assets/1f6a7.webp";
import tap from "@lobehub/fluent-emoji-3d/assets/1f6b0.webp";
import sofa from "@lobehub/fluent-emoji-3d/assets/1f6cb-fe0f.webp";
import shoppingBags from "@lobehub/fluent-emoji-3d/assets/1f6cd-fe0f.webp";
import cart from "@lobehub/fluent-emoji-3d/assets/1f6d2.webp";
import shield from "@lobehub/fluent-emoji-3d/assets/1f6e1-fe0f.webp";
import scooter from "@lobehub/fluent-emoji-3d/assets/1f6f5.webp";
import toolbox from "@lobehub/fluent-emoji-3d/assets/1f9f0.webp";
import brick from "@lobehub/fluent-emoji-3d/assets/1f9f1.webp";
import thread from "@lobehub/fluent-emoji-3d/assets/1f9f5.webp";
import receipt from "@lobehub/fluent-emoji-3d/assets/1f9fe.webp";
import hourglass from "@lobehub/fluent-emoji-3d/assets/23f3.webp";
import noEntry from "@lobehub/fluent-emoji-3d/assets/26d4.webp";
import checkMark from "@lobehub/fluent-emoji-3d/assets/2705.webp";

export const illustrations = {
  antenna,
  bell,
  bike,
  books,
  brick,
  bulb,
  camera,
  car,
  cart,
  chat,
  checkMark,
  clipboard,
  construction,
  cooking,
  food,
  gallery,
  goat,
  hourglass,
  house,
  laptop,
  map,
  money,
  noEntry,
  parcel,
  phone,
  pin,
  receipt,
  scooter,
  search,
  shield,
  shirt,
  shop,
  shoppingBags,
  sofa,
  tap,
  thread,
  toolbox,
  truck,
  wave,
  wrench,
};

export type IllustrationName = keyof typeof illustrations;
