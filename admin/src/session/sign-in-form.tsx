import type { AuthenticationOutput } from "@notinha/domain/accounts/authentication";
import { CODE_LENGTH } from "@notinha/domain/accounts/sign-in-code";
import { useMutation } from "@tanstack/react-query";
import { signInWithCustomToken } from "firebase/auth";
import { type ReactNode, useState } from "react";

import { useBackend } from "../api/backend";
import { callFunction } from "../api/call-function";
import { Brand } from "../components/brand";
import { Button } from "../components/button";
import { Field } from "../components/field";
import { ErrorBanner } from "../components/states";
import { LANGUAGE, MESSAGES } from "../messages/messages";

const TEXTS = MESSAGES.signIn;

function CodeForm({
  email,
  requestToken,
  onBack,
}: {
  email: string;
  requestToken: string;
  onBack: () => void;
}): ReactNode {
  const backend = useBackend();
  const [code, setCode] = useState("");
  const signIn = useMutation({
    async mutationFn() {
      const recipient = { channel: "email", address: email };
      const { customToken } = await callFunction<
        AuthenticationOutput<"verifyCode">
      >(backend, "authenticateUser", {
        name: "verifyCode",
        input: { recipient, requestToken, code, password: null },
      });
      await signInWithCustomToken(backend.auth, customToken);
    },
  });

  return (
    <form className="stack" action={() => signIn.mutate()}>
      <Brand />
      <p className="secondary-text">{TEXTS.codeSent(email)}</p>
      <Field
        label={TEXTS.code}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        required
        pattern={`\\d{${CODE_LENGTH}}`}
        value={code}
        onChange={({ target }) => setCode(target.value.trim())}
      />
      <ErrorBanner error={signIn.error} />
      <Button type="submit" variant="primary" isLoading={signIn.isPending}>
        {TEXTS.submit}
      </Button>
      <Button variant="text" onClick={onBack}>
        {TEXTS.changeEmail}
      </Button>
    </form>
  );
}

export function SignInForm(): ReactNode {
  const backend = useBackend();
  const [email, setEmail] = useState("");
  const codeRequest = useMutation({
    mutationFn: () =>
      callFunction<AuthenticationOutput<"sendCode">>(
        backend,
        "authenticateUser",
        {
          name: "sendCode",
          input: {
            recipient: { channel: "email", address: email },
            language: LANGUAGE,
          },
        },
      ),
  });

  if (codeRequest.data)
    return (
      <CodeForm
        email={email}
        requestToken={codeRequest.data.requestToken}
        onBack={codeRequest.reset}
      />
    );
  return (
    <form className="stack" action={() => codeRequest.mutate()}>
      <Brand />
      <p className="secondary-text">{TEXTS.intro}</p>
      <Field
        label={TEXTS.email}
        type="email"
        autoComplete="email"
        autoFocus
        required
        value={email}
        onChange={({ target }) => setEmail(target.value)}
      />
      <ErrorBanner error={codeRequest.error} />
      <Button type="submit" variant="primary" isLoading={codeRequest.isPending}>
        {TEXTS.sendCode}
      </Button>
    </form>
  );
}
