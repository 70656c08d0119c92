import { useState } from "react";
import { useLibraryQuery } from "../../../core/library/hooks/use-library-query";
import type { PatientFilter } from "../../../core/library/library-store";

const FIRST_PAGE = 24;

/** The patients that match, read only as far as the list has been scrolled. */
export function usePatientList({ search, dueBy }: PatientFilter) {
  const key = `${dueBy} ${search}`;
  const [reach, setReach] = useState({ key, limit: FIRST_PAGE });
  const limit = reach.key === key ? reach.limit : FIRST_PAGE;
  const patients = useLibraryQuery(
    (records) => records.listPatients({ search, dueBy }, { offset: 0, limit }),
    [search, dueBy, limit],
    { keepPrevious: true },
  );

  function readMore() {
    if (patients.value?.length === limit) setReach({ key, limit: limit * 2 });
  }

  return { key, patients, readMore };
}
