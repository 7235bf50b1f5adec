export const lightColors = {
  primary: "#00843B",
  onPrimary: "#FFFFFF",
  primaryGradientStart: "#00873C",
  primaryGradientEnd: "#007233",
  primaryText: "#007233",
  primaryTint: "#E8F6EE",
  brandGradientStart: "#00803A",
  brandGradientEnd: "#00632C",
  onBrand: "#FFFFFF",
  onBrandTint: "rgba(255, 255, 255, 0.18)",
  background: "#FFFFFF",
  surface: "#F5F5F5",
  elevated: "#FFFFFF",
  border: "#E6E6E6",
  control: "#8E8E8E",
  text: "#1A1A1A",
  textSecondary: "#616161",
  danger: "#C62828",
  dangerTint: "#FDECEC",
  warning: "#7A4B00",
  warningTint: "#FFF3D6",
  accent: "#FFB800",
  offline: "#B23B3B",
  scrim: "rgba(0, 0, 0, 0.72)",
  ridesTint: "#E2F4E9",
  foodTint: "#FFEFDB",
  marketTint: "#E5EEFF",
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  ...lightColors,
  primary: "#00C95C",
  onPrimary: "#06210F",
  primaryGradientStart: "#00D968",
  primaryGradientEnd: "#00B14F",
  primaryText: "#00C95C",
  primaryTint: "#143824",
  brandGradientStart: "#00632C",
  brandGradientEnd: "#00451F",
  background: "#1A1A1A",
  surface: "#2A2C2E",
  elevated: "#353739",
  border: "#404244",
  control: "#76787A",
  text: "#ECEDEE",
  textSecondary: "#B0B0B0",
  danger: "#FF8A80",
  dangerTint: "#432220",
  warning: "#FFCC66",
  warningTint: "#3D2E0A",
  ridesTint: "#173525",
  foodTint: "#3B2C18",
  marketTint: "#1D2B45",
};

export const tones = {
  neutral: { text: "textSecondary", tint: "surface" },
  success: { text: "primaryText", tint: "primaryTint" },
  warning: { text: "warning", tint: "warningTint" },
  danger: { text: "danger", tint: "dangerTint" },
} as const satisfies Record<string, { text: ColorName; tint: ColorName }>;

export type Tone = keyof typeof tones;

export const spacing = {
  none: 0,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
  xxxl: 32,
} as const;

export type SpacingName = keyof typeof spacing;

export const radii = { small: 8, field: 14, photo: 16, card: 22, sheet: 30, pill: 999 } as const;

export const sizes = { button: 52, field: 48, touchTarget: 44, chip: 36 } as const;

export const typography = {
  amount: { fontSize: 40, fontWeight: "700" },
  largeTitle: { fontSize: 28, fontWeight: "700" },
  title: { fontSize: 22, fontWeight: "700" },
  heading: { fontSize: 18, fontWeight: "600" },
  label: { fontSize: 16, fontWeight: "600" },
  body: { fontSize: 16, fontWeight: "400" },
  smallLabel: { fontSize: 14, fontWeight: "600" },
  small: { fontSize: 14, fontWeight: "400" },
  captionLabel: { fontSize: 13, fontWeight: "600" },
  caption: { fontSize: 13, fontWeight: "400" },
} as const;

export type TextVariant = keyof typeof typography;

export const MAX_FONT_SCALE = 1.5;

export const shadows = {
  control: "0 1px 4px rgba(0, 0, 0, 0.14)",
  floating: "0 4px 16px rgba(0, 0, 0, 0.14)",
} as const;

export const motion = { fastMs: 150, normalMs: 220, slowMs: 350, pressedScale: 0.97 } as const;
