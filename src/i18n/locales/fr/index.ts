import { backup } from "./backup";
import { common } from "./common";
import { documents } from "./documents";
import { home } from "./home";
import { lock } from "./lock";
import { money } from "./money";
import { onboarding } from "./onboarding";
import { photos } from "./photos";
import { pickers } from "./pickers";
import { receipts } from "./receipts";
import { recentlyDeleted } from "./recentlyDeleted";
import { recovery } from "./recovery";
import { reminders } from "./reminders";
import { search } from "./search";
import { settings } from "./settings";
import { shopping } from "./shopping";
import { spending } from "./spending";
import { taskEditor } from "./taskEditor";
import { tasks } from "./tasks";

export const fr = {
  backup,
  common,
  documents,
  home,
  lock,
  money,
  onboarding,
  photos,
  pickers,
  receipts,
  recentlyDeleted,
  recovery,
  reminders,
  search,
  settings,
  shopping,
  spending,
  taskEditor,
  tasks,
};
