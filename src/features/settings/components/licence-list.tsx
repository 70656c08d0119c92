import licences from "../../../../assets/licences.json";
import { TopicList } from "./topic-list";

// Most licences share their wording, so the file holds each paragraph once.
const TOPICS = licences.works.map(({ name, licence, paragraphs }) => ({
  title: name,
  note: licence,
  paragraphs: paragraphs.flatMap((index) => licences.paragraphs[index] ?? []),
}));

export function LicenceList() {
  return <TopicList topics={TOPICS} />;
}
