import { pressButton, pressControl, submitText } from "../renderApp";

export async function pickDate(rowName: string | RegExp, date: string): Promise<void> {
  await pressButton(rowName);
  await submitText("Type a date", date);
}

export async function pickTime(rowName: string | RegExp, time: string): Promise<void> {
  await pressButton(rowName);
  await submitText("Type a time", time);
}

export async function pickOption(rowName: string | RegExp, option: string): Promise<void> {
  await pressButton(rowName);
  await pressControl("radio", option);
}
