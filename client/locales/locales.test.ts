import { en } from "@/locales/en";
import { i18n } from "@/locales/i18n";
import { ps } from "@/locales/ps";
import { ur } from "@/locales/ur";

function flattenTexts(node: object, prefix = ""): [key: string, text: string][] {
  return Object.entries(node).flatMap(([key, value]) =>
    typeof value === "string" ? [[prefix + key, value]] : flattenTexts(value, `${prefix}${key}.`),
  );
}

function listPlaceholders(catalog: object) {
  const entries = flattenTexts(catalog).map(([key, text]) => [
    key,
    text.match(/{{\w+}}/g)?.sort() ?? [],
  ]);
  return Object.fromEntries(entries);
}

it.each([
  ["Urdu", ur],
  ["Pashto", ps],
])("%s has the English keys and placeholders", (_name, catalog) => {
  expect(listPlaceholders(catalog)).toEqual(listPlaceholders(en));
});

it("uses no Pashto-only letter in Urdu", () => {
  expect(flattenTexts(ur).filter(([, text]) => /[ټډړږښګڼېۍځڅ]/.test(text))).toEqual([]);
});

it("uses no Urdu-only letter in Pashto", () => {
  expect(flattenTexts(ps).filter(([, text]) => /[ٹڈڑںہھے]/.test(text))).toEqual([]);
});

it("isolates a Latin name inside a right-to-left sentence", () => {
  void i18n.changeLanguage("ur");

  expect(i18n.t("home.greeting", { name: "Ayesha" })).toBe("سلام، \u2068Ayesha\u2069");
});

it("inserts a name that looks like markup or a placeholder as plain text", () => {
  void i18n.changeLanguage("en");
  const name = "<b>{{name}}</b> & $t(home.whereTo)";

  expect(i18n.t("home.greeting", { name })).toBe(`Salaam, ${name}`);
});
