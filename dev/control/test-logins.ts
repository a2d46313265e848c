export const TEST_PASSWORD = "notinha-dev";

export const TEST_LOGINS = {
  free: { email: "ana@notinha.test", displayName: "Ana Ribeiro" },
  premium: { email: "bruno@notinha.test", displayName: "Bruno Tavares" },
  moderator: { email: "marta@notinha.test", displayName: "Marta Siqueira" },
};

export const SEED_CITY = {
  id: "4106902",
  name: "Curitiba",
  stateCode: "PR",
  lat: -25.42778,
  lng: -49.27306,
};
