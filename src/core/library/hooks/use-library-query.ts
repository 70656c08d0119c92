import {
  useEffect,
  useMemo,
  useReducer,
  useState,
  type DependencyList,
} from "react";
import type { LibraryReader } from "../library-store";
import { useLibrary } from "./use-library";

export type Query<T> =
  | { readonly status: "loading"; readonly value?: undefined }
  | { readonly status: "ready"; readonly value: T }
  | {
      readonly status: "failed";
      readonly value?: undefined;
      readonly error: unknown;
      readonly retry: () => void;
    };

const LOADING = { status: "loading" } as const;

/**
 * Reads from the library, and again after each edit. When `deps` change, the
 * old answer is withheld, so that one patient's records never show under
 * another's name. A search that should not flicker sets `keepPrevious`.
 */
export function useLibraryQuery<T>(
  read: (records: LibraryReader) => Promise<T>,
  deps: DependencyList,
  { keepPrevious = false } = {},
): Query<T> {
  const library = useLibrary();
  const [attempt, retry] = useReducer((count: number) => count + 1, 0);
  // eslint-disable-next-line react-hooks/exhaustive-deps -- checked where this hook is called
  const question = useMemo(() => ({ read }), deps);
  const [answer, setAnswer] = useState<{
    question: unknown;
    query: Query<T>;
  }>();

  useEffect(() => {
    let latest = 0;
    function ask() {
      const turn = ++latest;
      const answerWith = (query: Query<T>) => {
        if (turn === latest) setAnswer({ question, query });
      };
      question.read(library.records).then(
        (value) => answerWith({ status: "ready", value }),
        (error: unknown) => answerWith({ status: "failed", error, retry }),
      );
    }
    ask();
    const unsubscribe = library.state.subscribe((now, before) => {
      if (now.revision !== before.revision) ask();
    });
    return () => {
      latest += 1;
      unsubscribe();
    };
  }, [library, question, attempt]);

  return answer && (keepPrevious || answer.question === question)
    ? answer.query
    : LOADING;
}
