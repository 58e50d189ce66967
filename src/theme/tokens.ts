export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const RADIUS = { small: 8, field: 14, button: 16, card: 20, sheet: 28, round: 999 } as const;

/** On a tablet the content is a centred column of this width. */
export const MAX_CONTENT_WIDTH = 640;

/** The cap on the app's text scale multiplied by the system's. */
export const MAX_TEXT_SCALE = 2.4;

export const FONTS = {
  regular: "Figtree_400Regular",
  semiBold: "Figtree_600SemiBold",
  serif: "SourceSerif4_600SemiBold",
} as const;

export const TYPE_SCALE = {
  title: { fontFamily: FONTS.serif, fontSize: 30, lineHeight: 38 },
  headline: { fontFamily: FONTS.serif, fontSize: 22, lineHeight: 28 },
  cardTitle: { fontFamily: FONTS.serif, fontSize: 18, lineHeight: 24 },
  callToAction: { fontFamily: FONTS.semiBold, fontSize: 20, lineHeight: 26 },
  body: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: FONTS.semiBold, fontSize: 16, lineHeight: 22 },
  detail: { fontFamily: FONTS.regular, fontSize: 14, lineHeight: 20 },
  detailStrong: { fontFamily: FONTS.semiBold, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: FONTS.semiBold, fontSize: 13, lineHeight: 18 },
  tab: { fontFamily: FONTS.semiBold, fontSize: 12, lineHeight: 18 },
} as const;

export type TextVariant = keyof typeof TYPE_SCALE;
