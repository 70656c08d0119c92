import fc from "fast-check";
import { aPatient } from "../../../../../test/builders";
import { initialsOf } from "../initials";
import {
  namesakeWarning,
  readPatientForm,
  toPatientForm,
} from "../patient-form";

const TODAY = "2027-01-07";
const read = (fields) =>
  readPatientForm({ ...toPatientForm(null), label: "P-01", ...fields }, TODAY);
const born = (day, month, year) => read({ birthDate: { day, month, year } });

it("tidies what was typed, and leaves blank fields null", () => {
  expect(
    read({
      label: "  P\u00a0 01 ",
      name: "E\u0301lodie\u0000",
      recordNumber: " ",
      notes: "a\r\nb\n",
    }).details,
  ).toEqual({
    label: "P 01",
    name: "Élodie",
    birthDate: null,
    recordNumber: null,
    notes: "a\nb",
  });
});

it.each(["", "   ", "\u200b"])("asks for a label in place of %j", (label) => {
  expect(read({ label }).problems.label).toBe("Enter a label.");
});

it.each([
  ["label", 200],
  ["name", 200],
  ["recordNumber", 200],
  ["notes", 10_000],
])("takes a %s of %i characters, and no more", (field, limit) => {
  expect(read({ [field]: "𠮷".repeat(limit) }).details[field]).toBe(
    "𠮷".repeat(limit),
  );
  expect(read({ [field]: "x".repeat(limit + 1) }).problems[field]).toMatch(
    "characters or fewer",
  );
});

it.each([
  [["29", "2", "2023"], "doesn't exist"],
  [["0", "1", "1990"], "doesn't exist"],
  [["4", "13", "1990"], "month from 1 to 12"],
  [["9", "4", "71"], "four digits"],
  [["9", "", "1971"], "day, month and year"],
  [["9", "Apr", "1971"], "Use numbers"],
  [["8", "1", "2027"], "future"],
])("refuses the birth date %j", ([day, month, year], message) => {
  expect(born(day, month, year).problems.birthDate).toMatch(message);
});

it("reads a date in the digits of other keyboards", () => {
  expect(born(" ٩", "０４", "۱۹۷۱").details.birthDate).toBe("1971-04-09");
});

it("reads back any past birth date that it shows", () => {
  const past = fc.date({
    min: new Date("1900-01-01"),
    max: new Date(TODAY),
    noInvalidDate: true,
  });
  fc.assert(
    fc.property(past, (date) => {
      const birthDate = date.toISOString().slice(0, 10);
      expect(
        read(toPatientForm(aPatient({ birthDate }))).details.birthDate,
      ).toBe(birthDate);
    }),
  );
});

it("warns of a label or record number only when it is newly shared", () => {
  const other = aPatient({ label: "P-01", recordNumber: "77" });
  const twin = aPatient({ label: "p-01" });
  expect(namesakeWarning(twin, null, [other])).toMatch("label “P-01”");
  expect(namesakeWarning(twin, twin, [other, twin])).toBeNull();
  expect(
    namesakeWarning({ ...twin, recordNumber: "7 7" }, twin, [other]),
  ).toMatch("record number 77");
});

it.each([
  [{ label: "P-01", name: "élodie de la Tour" }, "ÉT"],
  [{ label: "P-01", name: null }, "P"],
  [{ label: "4711", name: null }, "4"],
  [{ label: "𠮷田", name: null }, "𠮷"],
])("gives %j the initials %s", (patient, initials) => {
  expect(initialsOf(patient)).toBe(initials);
});
