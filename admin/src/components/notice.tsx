import { createContext, type ReactNode, use, useEffect, useState } from "react";

import { Icon } from "./icon";

const NOTICE_DURATION_MS = 5_000;

type ShowNotice = (text: string) => void;

const NoticeContext = createContext<ShowNotice>(() => undefined);

export function useShowNotice(): ShowNotice {
  return use(NoticeContext);
}

export function NoticeProvider({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  // A new object restarts the timer when the same text is shown again.
  const [notice, setNotice] = useState<{ text: string } | null>(null);
  useEffect(() => {
    const timer = setTimeout(() => setNotice(null), NOTICE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [notice]);

  return (
    <NoticeContext value={(text) => setNotice({ text })}>
      {children}
      <div role="status">
        {notice && (
          <p className="notice">
            <Icon name="check" />
            {notice.text}
          </p>
        )}
      </div>
    </NoticeContext>
  );
}
