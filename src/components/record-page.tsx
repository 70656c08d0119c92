import SearchX from "lucide-react-native/icons/search-x";
import type { ReactNode } from "react";
import type { Query } from "../core/library/hooks/use-library-query";
import type { Tone } from "../theme/colors";
import { Ground } from "./ground";
import { Loaded } from "./loaded";
import { Notice } from "./notice";
import { Page } from "./page";
import { Waiting } from "./waiting";

interface Props<T> {
  /** The bar's title when there is no record to name: "Patient". */
  readonly title: string;
  readonly tone?: Tone;
  readonly query: Query<T | null | undefined>;
  readonly children: (record: T) => ReactNode;
}

/** Stands in for a screen whose record is loading, unreadable or gone. */
export function RecordPage<T>({ title, tone, query, children }: Props<T>) {
  if (query.value) return children(query.value);
  if (query.status === "loading") {
    return (
      <Ground tone={tone}>
        <Waiting />
      </Ground>
    );
  }
  return (
    <Page title={title} tone={tone}>
      <Loaded query={query}>
        {() => (
          <Notice
            icon={SearchX}
            title="No longer in the library"
            message="This was deleted. Go back to carry on."
          />
        )}
      </Loaded>
    </Page>
  );
}
