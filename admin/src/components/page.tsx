import type { ReactNode } from "react";

export function Page({
  title,
  description,
  children,
}: {
  title: string;
  description: string;
  children: ReactNode;
}): ReactNode {
  return (
    <main className="page">
      <title>{`${title} · Notinha`}</title>
      <header className="stack-tight">
        <h1>{title}</h1>
        <p className="secondary-text">{description}</p>
      </header>
      {children}
    </main>
  );
}
