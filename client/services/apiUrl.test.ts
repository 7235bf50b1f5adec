import { parseApiUrl } from "@/services/apiUrl";

it("removes a trailing slash", () => {
  expect(parseApiUrl("https://api.example.com:8443/")).toBe("https://api.example.com:8443");
});

it.each([
  undefined,
  "",
  "https://",
  "http://api.example.com",
  "api.example.com",
  "https://example.com/api",
])("rejects %j", (value) => {
  expect(() => parseApiUrl(value)).toThrow("EXPO_PUBLIC_API_URL must be an https URL");
});
