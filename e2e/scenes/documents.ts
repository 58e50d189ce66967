import { expect } from "@playwright/test";

import { buildData, buildDocument } from "../../test/builders";
import type { Scene, SceneContext } from "../support/scene";
import { openTab } from "../support/sceneSteps";

const LOCKED = { settings: { lockDocuments: true }, device: { authenticationResult: "failed" } } as const;

const MANY_EXPIRING = buildData({
  documents: [
    buildDocument({
      type: "health",
      title: "European health insurance card for the whole family, issued before the move",
      number: "80276001011234567890",
      expiresOn: "2027-03-09",
    }),
    buildDocument({ type: "vehicle", title: "Vehicle inspection", expiresOn: "2027-03-10" }),
    buildDocument({ type: "id_card", title: "ID card", number: "123", expiresOn: "2025-11-30" }),
    buildDocument({ type: "other", title: "Library card", expiresOn: "2027-01-31" }),
    buildDocument({ type: "insurance", title: "Travel insurance", expiresOn: "2027-08-01" }),
  ],
});

async function pressButton({ page }: SceneContext, name: string | RegExp): Promise<void> {
  await page.getByRole("button", { name, exact: true }).last().click();
}

async function openDocuments(context: SceneContext): Promise<void> {
  const { page, t } = context;
  await openTab(context, "documents");
  await page.getByRole("heading", { name: t("common.modules.documents"), exact: true }).waitFor();
}

async function openNewDocument(context: SceneContext): Promise<void> {
  await openDocuments(context);
  await pressButton(context, context.t("documents.new"));
  await context.page.getByRole("heading", { name: context.t("documents.new") }).waitFor();
}

async function openDocument(context: SceneContext, title: string): Promise<void> {
  await openDocuments(context);
  await pressButton(context, new RegExp(`^${title},`));
  await context.page.getByRole("button", { name: context.t("documents.editor.save") }).waitFor();
}

async function openViewer(context: SceneContext): Promise<void> {
  await openDocument(context, "Passport");
  await pressButton(context, context.t("photos.view"));
  await context.page.getByRole("heading", { name: context.t("photos.photo"), exact: true }).waitFor();
}

async function openRenewal(context: SceneContext): Promise<void> {
  await openDocument(context, "Passport");
  await pressButton(context, context.t("documents.renewal.action"));
  await context.page.getByRole("heading", { name: context.t("documents.renewal.action") }).waitFor();
}

export const scenes: Scene[] = [
  { name: "list", open: openDocuments },
  { name: "list-edge-cases", data: MANY_EXPIRING, open: openDocuments },
  { name: "empty", data: "empty", open: openDocuments },
  { name: "locked", ...LOCKED, open: openDocuments },
  {
    name: "locked-prompt-failed",
    ...LOCKED,
    device: { failsAuthentication: true },
    async open(context) {
      const { page, t } = context;
      await openDocuments(context);
      await page.getByRole("button", { name: t("lock.unlock"), exact: true }).click();
      await page.getByText(t("lock.promptFailed")).waitFor();
    },
  },
  { name: "home-expiring", data: MANY_EXPIRING, isTall: true },
  {
    name: "home-all-in-order",
    data: buildData({ documents: [buildDocument({ expiresOn: "2033-06-14" })] }),
    isTall: true,
  },
  { name: "home-locked", ...LOCKED, isTall: true },
  { name: "editor-new", isTall: true, open: openNewDocument },
  {
    name: "editor-errors",
    device: { cameraPermission: "denied" },
    isTall: true,
    async open(context) {
      await openNewDocument(context);
      await pressButton(context, context.t("photos.take"));
      await context.page.getByText(context.t("photos.failures.cameraDenied")).waitFor();
      await pressButton(context, context.t("documents.editor.save"));
      await context.page.getByText(context.t("documents.editor.titleMissing")).waitFor();
    },
  },
  {
    name: "editor-expiring",
    isTall: true,
    open: (context) => openDocument(context, "Passport"),
  },
  { name: "editor-expired", open: (context) => openDocument(context, "Car insurance") },
  {
    name: "editor-both-sides",
    data: buildData({
      documents: [
        buildDocument({
          type: "driving_licence",
          title: "Driving licence",
          expiresOn: "2033-06-14",
          remindOnExpiry: true,
          photoPath: "photos/sample-licence-front.jpg",
          backPhotoPath: "photos/sample-licence-back.jpg",
        }),
      ],
    }),
    isTall: true,
    open: (context) => openDocument(context, "Driving licence"),
  },
  {
    name: "editor-from-notification",
    modes: ["simple"],
    data: buildData({ documents: [buildDocument({ number: "C01X04821", expiresOn: "2027-06-01" })] }),
    isTall: true,
    async open({ page, app, t }) {
      await expect.poll(() => app.listNotifications()).toHaveLength(1);
      const [notification] = await app.listNotifications();
      await app.fireNotification(notification!.id, "open");
      await page.getByRole("button", { name: t("documents.editor.save") }).waitFor();
    },
  },
  {
    name: "editor-lead",
    async open(context) {
      await openDocument(context, "Passport");
      await pressButton(context, new RegExp(`^${context.t("documents.editor.lead")},`));
      await context.page.getByRole("dialog").waitFor();
    },
  },
  {
    name: "editor-type",
    async open(context) {
      await openDocument(context, "Passport");
      await pressButton(context, new RegExp(`^${context.t("documents.editor.type")},`));
      await context.page.getByRole("dialog").waitFor();
    },
  },
  {
    name: "editor-locked",
    settings: { lockDocuments: true },
    async open(context) {
      await openDocuments(context);
      await pressButton(context, context.t("lock.unlock"));
      await pressButton(context, /^Car insurance,/);
      await context.page.getByRole("button", { name: context.t("documents.editor.save") }).waitFor();
      await context.app.leaveAppUntil("2027-03-09T10:00");
      await context.page.getByRole("dialog", { name: context.t("lock.title") }).waitFor();
    },
  },
  {
    name: "lock-no-passcode",
    device: { authenticationResult: "unavailable" },
    async open(context) {
      await pressButton(context, context.t("common.settings"));
      await context.page.getByRole("switch", { name: context.t("lock.setting.label") }).click();
      await context.page.getByRole("dialog").waitFor();
    },
  },
  { name: "renewal", open: openRenewal },
  {
    name: "renewal-error",
    async open(context) {
      await openRenewal(context);
      await pressButton(context, context.t("documents.editor.save"));
      await context.page.getByText(context.t("documents.renewal.dateMissing")).waitFor();
    },
  },
  {
    name: "photo-busy",
    async open(context) {
      await openNewDocument(context);
      const fileChooser = context.page.waitForEvent("filechooser");
      await pressButton(context, context.t("photos.choose"));
      await fileChooser;
    },
  },
  {
    name: "photo-replace",
    async open(context) {
      await openDocument(context, "Passport");
      await pressButton(context, context.t("photos.replace"));
      await context.page.getByRole("dialog").waitFor();
    },
  },
  { name: "photo-missing", hasPhotos: false, open: (context) => openDocument(context, "Passport") },
  { name: "viewer", open: openViewer },
  {
    name: "viewer-missing",
    hasPhotos: false,
    async open(context) {
      await openViewer(context);
      await context.page.getByText(context.t("photos.missingMessage")).waitFor();
    },
  },
];
