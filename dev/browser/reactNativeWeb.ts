import { TextInput } from "react-native";

/** Adds the native behaviour that the app relies on and react-native-web lacks. */
export function adaptReactNativeWeb(): void {
  // BottomSheetTextInput calls this on blur.
  Object.assign(TextInput.State, { currentlyFocusedInput: () => document.activeElement });

  const style = document.createElement("style");
  style.textContent = [
    "body { background: #404244; }",
    "* { scrollbar-width: none; }",
    "input, textarea { outline: none; }",
    ...buildMirroredAlignmentRules(),
  ].join("\n");
  document.head.append(style);
}

// Native text mirrors textAlign "left" and "right" in a right-to-left layout; CSS does not.
function buildMirroredAlignmentRules(): string[] {
  const rules = [...document.styleSheets].flatMap((sheet) => [...sheet.cssRules]);
  return rules.flatMap((rule) => {
    if (!(rule instanceof CSSStyleRule)) return [];
    const mirrored = { left: "right", right: "left" }[rule.style.textAlign];
    return mirrored ? `[dir="rtl"] ${rule.selectorText} { text-align: ${mirrored}; }` : [];
  });
}
