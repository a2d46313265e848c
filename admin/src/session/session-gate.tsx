import { QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { onIdTokenChanged, signOut } from "firebase/auth";
import { type ReactNode, useEffect, useState } from "react";

import { useBackend } from "../api/backend";
import { Button } from "../components/button";
import { EmptyState } from "../components/states";
import { MESSAGES } from "../messages/messages";
import { Workspace } from "../workspace";
import { SignInForm } from "./sign-in-form";

type Session = { email: string | null; isModerator: boolean };

// "always" makes an offline request fail at once, where the default would wait silently.
const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: "always", retry: false },
    mutations: { networkMode: "always" },
  },
});

/** Returns null when signed out, and undefined while the session is being restored. */
function useSession(): Session | null | undefined {
  const { auth } = useBackend();
  const [session, setSession] = useState<Session | null>();
  useEffect(
    () =>
      onIdTokenChanged(auth, async (user) => {
        if (!user) queryClient.clear();
        const token = await user?.getIdTokenResult().catch(() => null);
        setSession(
          user && token
            ? {
                email: user.email,
                isModerator: token.claims.moderator === true,
              }
            : null,
        );
      }),
    [auth],
  );
  return session;
}

function MissingRole(): ReactNode {
  const { auth } = useBackend();
  return (
    <EmptyState
      icon="warning"
      title={MESSAGES.signIn.noRoleTitle}
      message={MESSAGES.signIn.noRole}
    >
      <Button onClick={() => signOut(auth)}>{MESSAGES.signOut}</Button>
    </EmptyState>
  );
}

/** The claim only selects the view. The server checks the role on every request. */
export function SessionGate(): ReactNode {
  const session = useSession();
  if (session === undefined) return null;
  return (
    <QueryClientProvider client={queryClient}>
      {session?.isModerator ? (
        <Workspace email={session.email} />
      ) : (
        <main className="sign-in">
          <div className="card">
            {session ? <MissingRole /> : <SignInForm />}
          </div>
        </main>
      )}
    </QueryClientProvider>
  );
}
