import type { ActionEntry } from "@notinha/domain/moderation/operations";
import type { ReactNode } from "react";

import { usePagedQuery } from "../api/use-operation";
import { Page } from "../components/page";
import {
  EmptyState,
  LoadMoreButton,
  RemoteContent,
} from "../components/states";
import { formatTimestamp } from "../messages/format";
import { MESSAGES } from "../messages/messages";
import { describeChange } from "./describe-change";

const TEXTS = MESSAGES.activity;

function ActionRow({ action }: { action: ActionEntry }): ReactNode {
  const [subject, ...details] = describeChange(action.change);
  return (
    <tr>
      <td className="caption">{formatTimestamp(action.createdAt)}</td>
      <td>{action.moderatorName ?? TEXTS.deletedAccount}</td>
      <td>
        <div className="chips">
          <span className="badge">{TEXTS.types[action.change.type]}</span>
          {!action.isCompleted && (
            <span className="badge warning">{TEXTS.unfinished}</span>
          )}
        </div>
      </td>
      <td>
        <div className="stack-tight">
          <strong>{subject}</strong>
          {details.map((detail) => (
            <span key={detail} className="caption">
              {detail}
            </span>
          ))}
        </div>
      </td>
    </tr>
  );
}

export function ActivityPage(): ReactNode {
  const pages = usePagedQuery("listModerationActions", {});
  const actions = pages.data?.pages.flatMap((page) => page.actions) ?? [];
  return (
    <Page title={TEXTS.title} description={TEXTS.description}>
      <RemoteContent remote={pages}>
        {() =>
          actions.length === 0 ? (
            <EmptyState
              icon="activity"
              title={TEXTS.emptyTitle}
              message={TEXTS.empty}
            />
          ) : (
            <div className="card">
              <table>
                <thead>
                  <tr>
                    <th>{TEXTS.time}</th>
                    <th>{TEXTS.moderator}</th>
                    <th>{TEXTS.action}</th>
                    <th>{TEXTS.details}</th>
                  </tr>
                </thead>
                <tbody>
                  {actions.map((action) => (
                    <ActionRow key={action.id} action={action} />
                  ))}
                </tbody>
              </table>
            </div>
          )
        }
      </RemoteContent>
      <LoadMoreButton pages={pages} />
    </Page>
  );
}
