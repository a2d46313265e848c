export const TEST_PASSWORD = "notinha-dev";

export const TEST_LOGINS = {
  free: { email: "ana@notinha.test", displayName: "Ana Ribeiro" },
  premium: { email: "bruno@notinha.test", displayName: "Bruno Tavares" },
  moderator: { email: "marta@notinha.test", displayName: "Marta Siqueira" },
};
