import type { User } from "@notinha/domain/accounts/user";
import { getUserArea } from "@notinha/domain/accounts/user-area";
import type { Area } from "@notinha/domain/geography/area";
import { createContext, use, useMemo } from "react";

export const UserContext = createContext<User | null>(null);

/** The signed-in user's profile, with unsent settings applied. */
export function useUser(): User {
  const user = use(UserContext);
  if (!user) throw new Error("useUser requires a UserContext provider");
  return user;
}

/** The area that "nearby" means. Screens that use it open only after a city is chosen. */
export function useArea(): Area {
  const user = useUser();
  const area = useMemo(() => getUserArea(user), [user]);
  if (!area)
    throw new Error("useArea requires a user with homeCity or lastLocation");
  return area;
}
