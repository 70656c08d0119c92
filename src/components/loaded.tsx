import CircleAlert from "lucide-react-native/icons/circle-alert";
import type { ReactNode } from "react";
import { reasonFor } from "../core/errors";
import type { Query } from "../core/library/hooks/use-library-query";
import { Button } from "./button";
import { Notice } from "./notice";
import { Waiting } from "./waiting";

interface Props<T> {
  readonly query: Query<T>;
  readonly children: (value: T) => ReactNode;
}

/** Shows a query's value, or its loading or error state. */
export function Loaded<T>({ query, children }: Props<T>) {
  if (query.status === "ready") return children(query.value);
  if (query.status === "loading") return <Waiting />;
  return (
    <Notice
      icon={CircleAlert}
      title="Couldn't read the library"
      message={`Nothing was changed. ${reasonFor(query.error)}`}
    >
      <Button label="Try again" look="filled" onPress={query.retry} />
    </Notice>
  );
}
