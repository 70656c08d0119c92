import { isExists } from "date-fns/isExists";
import { fold } from "../text/folding";
import { localDay, type Day } from "./timestamps";

export interface TypedDate {
  readonly day: string;
  readonly month: string;
  readonly year: string;
}

type DateReading =
  | { readonly day: Day | null; readonly problem?: undefined }
  | { readonly day?: undefined; readonly problem: string };

const FIRST_YEAR = 1900;

// The zeros of the digit sets that phones' number pads type.
const ZEROS = [0x660, 0x6f0, 0x966, 0x9e6];

function toWesternDigits(text: string): string {
  return fold(text).replace(/\D/g, (character) => {
    const code = character.charCodeAt(0);
    const zero = ZEROS.find((start) => code >= start && code <= start + 9);
    return zero === undefined ? character : String(code - zero);
  });
}

export function toTypedDate(date: Day | null): TypedDate {
  const [year = "", month = "", day = ""] = date?.split("-") ?? [];
  return { day, month, year };
}

/** Three blank fields read as no date. */
export function readTypedDate(typed: TypedDate): DateReading {
  const parts = [typed.day, typed.month, typed.year].map(toWesternDigits);
  if (parts.every((part) => part === "")) return { day: null };
  if (parts.includes("")) return { problem: "Enter the day, month and year." };
  if (parts.some((part) => /\D/.test(part))) {
    return { problem: "Use numbers for the day, month and year." };
  }
  const [day = 0, month = 0, year = 0] = parts.map(Number);
  if (year < FIRST_YEAR || year > 9999) {
    return { problem: `Enter the year in four digits, from ${FIRST_YEAR} on.` };
  }
  if (month < 1 || month > 12)
    return { problem: "Enter a month from 1 to 12." };
  if (!isExists(year, month - 1, day))
    return { problem: "That date doesn't exist." };
  return { day: localDay(new Date(year, month - 1, day)) };
}
