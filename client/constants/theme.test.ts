import { type ColorName, darkColors, lightColors } from "@/constants/theme";

const GROUNDS_BY_TEXT_COLOR: Partial<Record<ColorName, ColorName[]>> = {
  text: ["background", "surface", "elevated", "primaryTint", "ridesTint", "foodTint", "marketTint"],
  textSecondary: ["background", "surface", "elevated", "primaryTint"],
  primaryText: ["background", "surface", "elevated", "primaryTint", "warningTint", "dangerTint"],
  onPrimary: ["primary", "primaryGradientStart", "primaryGradientEnd"],
  onBrand: ["brandGradientStart", "brandGradientEnd", "offline"],
  danger: ["background", "surface", "dangerTint"],
  warning: ["background", "warningTint"],
};

function calculateLuminance(hexColor: string) {
  const weights = [0.2126, 0.7152, 0.0722];
  return weights.reduce((sum, weight, index) => {
    const channel = parseInt(hexColor.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
    const linear = channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
    return sum + weight * linear;
  }, 0);
}

function calculateContrast(first: string, second: string) {
  const ratio = (calculateLuminance(first) + 0.05) / (calculateLuminance(second) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

it.each([
  ["light", lightColors],
  ["dark", darkColors],
])("keeps a text contrast of 4.5:1 in the %s scheme", (_name, colors) => {
  const lowContrastPairs = Object.entries(GROUNDS_BY_TEXT_COLOR).flatMap(([text, grounds]) =>
    grounds
      .filter((ground) => calculateContrast(colors[text as ColorName], colors[ground]) < 4.5)
      .map((ground) => `${text} on ${ground}`),
  );

  expect(lowContrastPairs).toEqual([]);
});
