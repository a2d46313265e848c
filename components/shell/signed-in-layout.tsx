import { getUserArea } from "@notinha/domain/accounts/user-area";
import type { ReactNode } from "react";

import { useRequiredProfile } from "@/hooks/accounts/use-required-profile";
import { useSignInRedirect } from "@/hooks/accounts/use-sign-in-redirect";
import { useAuthUserId } from "@/hooks/accounts/use-auth-user-id";
import { UserContext } from "@/hooks/accounts/use-user";

import { ProfileFallback } from "./profile-fallback";
import { SessionProviders } from "./session-providers";
import { SignedInStack } from "./signed-in-stack";
import { FirstCityScreen } from "../location/city-picker";

function Session({ userId }: { userId: string }): ReactNode {
  const { data: user, error, refetch } = useRequiredProfile(userId);
  if (!user) return <ProfileFallback error={error} onRetry={refetch} />;
  // FirstCityScreen replaces the stack without navigation, so a pending deep link opens after the choice.
  return (
    <UserContext value={user}>
      {getUserArea(user) ? <SignedInStack /> : <FirstCityScreen />}
    </UserContext>
  );
}

export function SignedInLayout(): ReactNode {
  const userId = useAuthUserId();
  useSignInRedirect(userId);
  if (!userId) return null;
  return (
    <SessionProviders key={userId} userId={userId}>
      <Session userId={userId} />
    </SessionProviders>
  );
}
