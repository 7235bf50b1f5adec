const { defineConfig, globalIgnores } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");

// A directory imports only from its own row and the rows below it.
const CLIENT_LAYERS = [
  ["navigation"],
  ["screens"],
  ["components", "hooks"],
  ["api"],
  ["stores", "services"],
  ["lib", "constants", "locales"],
];

const layerZones = CLIENT_LAYERS.flatMap((directories, index) =>
  CLIENT_LAYERS.slice(0, index)
    .flat()
    .map((higherDirectory) => ({
      target: directories.map((directory) => `client/${directory}`),
      from: `client/${higherDirectory}`,
      // These hold only types.
      except: ["types.ts", "generated/index.ts"],
    })),
);

module.exports = defineConfig([
  globalIgnores(["**/build", "server", "client/api/generated", "**/.expo"]),
  expoConfig,
  {
    settings: { "import/resolver": { typescript: true }, "import/ignore": ["node_modules"] },
    rules: {
      "import/no-cycle": ["error", { ignoreExternal: true }],
      "import/no-restricted-paths": [
        "error",
        { zones: [{ target: "client", from: "dev" }, ...layerZones] },
      ],
      "import/order": [
        "error",
        {
          groups: ["builtin", "external", "internal", ["parent", "sibling", "index"]],
          pathGroups: [{ pattern: "{@,@tests}/**", group: "internal" }],
          "newlines-between": "always",
          alphabetize: { order: "asc", caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ["{client,dev}/**/*.{ts,tsx}"],
    ignores: ["**/*.test.*"],
    rules: {
      "@typescript-eslint/no-explicit-any": "error",
      "@typescript-eslint/no-non-null-assertion": "error",
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
    },
  },
  { files: ["**/*.js"], languageOptions: { globals: { __dirname: "readonly" } } },
]);
