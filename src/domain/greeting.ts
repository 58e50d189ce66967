import { getTime, type LocalDateTime } from "./dates";

export function getGreetingPeriod(now: LocalDateTime): "morning" | "afternoon" | "evening" {
  const time = getTime(now);
  if (time < "04:00" || time >= "18:00") {
    return "evening";
  }
  return time < "12:00" ? "morning" : "afternoon";
}
