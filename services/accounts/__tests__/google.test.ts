import { createGoogleSignIn } from "../google";

const mockGoogleSignin = {
  configure: jest.fn(),
  hasPlayServices: jest.fn(),
  signIn: jest.fn(),
  signOut: jest.fn(),
};

jest.mock("@react-native-google-signin/google-signin", () => ({
  get GoogleSignin() {
    return mockGoogleSignin;
  },
  isSuccessResponse: ({ type }: { type: string }) => type === "success",
}));
jest.mock("react-native", () => ({ Platform: { OS: "ios" } }));

beforeEach(() => {
  jest.clearAllMocks();
  process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID = "web-client";
  process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID = "ios-client";
  mockGoogleSignin.signIn.mockResolvedValue({
    type: "success",
    data: { idToken: "token" },
  });
});

test("the method is absent on iOS without its client id", () => {
  process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID = "";

  expect(createGoogleSignIn()).toBeNull();
});

test("a sign-in gives the ID token", async () => {
  expect(await createGoogleSignIn()?.()).toBe("token");
});

test("Google keeps no session for the phone's next user", async () => {
  await createGoogleSignIn()?.();

  expect(mockGoogleSignin.signOut).toHaveBeenCalledTimes(1);
});

test("a cancelled prompt gives no token", async () => {
  mockGoogleSignin.signIn.mockResolvedValue({ type: "cancelled" });

  expect(await createGoogleSignIn()?.()).toBeNull();
});
