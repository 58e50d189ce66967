/** Stands in for a screen of the phone's system. CSS draws `text`, so test locators do not match it. */
export function showSystemMessage(text: string): void {
  const element = Object.assign(document.createElement("div"), { className: "system-message" });
  element.ariaHidden = "true";
  element.dataset.text = text;
  element.addEventListener("animationend", () => element.remove());
  document.body.append(element);
}
