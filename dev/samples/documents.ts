import { addDays, addMonths, type LocalDate } from "../../src/domain/dates";
import type { PersonalDocument } from "../../src/domain/documents/document";
import { buildDocument } from "../../test/builders";

export function createSampleDocuments(today: LocalDate): PersonalDocument[] {
  return [
    buildDocument({
      type: "insurance",
      title: "Car insurance",
      number: "KF-2041-7730",
      expiresOn: addDays(today, -7),
    }),
    buildDocument({
      type: "passport",
      title: "Passport",
      number: "C01X04821",
      expiresOn: addDays(today, 20),
      photoPath: "photos/sample-passport.jpg",
    }),
    buildDocument({
      type: "driving_licence",
      title: "Driving licence",
      number: "B072RR409XK",
      expiresOn: addMonths(today, 75, 14),
      leadDays: 90,
      photoPath: "photos/sample-licence-front.jpg",
      backPhotoPath: "photos/sample-licence-back.jpg",
    }),
    buildDocument({ type: "contract", title: "Rental contract", note: "Three months’ notice." }),
  ];
}
