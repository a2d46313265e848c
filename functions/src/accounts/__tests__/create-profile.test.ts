import { setUpTestBackend } from "@/test/support/backend";

import { requireUser } from "../../core/users";

const backend = setUpTestBackend();

test("a new account shares by default within 5 km", async () => {
  const { uid } = await backend.services.auth.createUser({});

  await backend.callOperation({ id: uid }, "createProfile", { language: "pt" });

  expect(await requireUser(backend.services.firestore, uid)).toMatchObject({
    authSubject: uid,
    defaultShare: true,
    radiusKm: 5,
  });
});

test("a replayed request keeps the existing profile", async () => {
  const user = await backend.addUser({ radiusKm: 12 });

  await backend.callOperation(user, "createProfile", { language: "en" });

  expect(await requireUser(backend.services.firestore, user.id)).toEqual(user);
});

test("the token of a deleted account creates no profile", async () => {
  const result = backend.callOperation(
    { id: "deleted-account" },
    "createProfile",
    { language: "pt" },
  );

  await expect(result).rejects.toMatchObject({ code: "accountDeleted" });
});

test("a password account with an unverified address gets no profile", async () => {
  const { uid } = await backend.services.auth.createUser({
    email: "ana@example.com",
    password: "first-password",
  });

  const result = backend.callOperation({ id: uid }, "createProfile", {
    language: "pt",
  });

  await expect(result).rejects.toMatchObject({ code: "unauthenticated" });
});
