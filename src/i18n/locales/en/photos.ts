export const photos = {
  photo: "Photo",
  take: "Take a photo",
  choose: "Choose a photo",
  view: "View the photo",
  replace: "Replace",
  replaceTitle: "Replace the photo",
  remove: "Remove",
  adding: "Adding the photo…",
  missing: "This photo is missing",
  missingMessage: "It’s no longer on this phone. Go back to add a new one.",
  shareFailed: "The photo couldn’t be shared. Try again.",
  failures: {
    cameraDenied:
      "Nidelo isn’t allowed to use the camera. You can allow it in your phone’s settings, or choose a photo instead.",
    galleryDenied: "Nidelo isn’t allowed to open your photos. You can allow it in your phone’s settings.",
    cameraFailed: "The camera didn’t work just now. Try again, or choose a photo instead.",
    galleryFailed: "That photo didn’t open. Try again, or take a photo instead.",
    importFailed: "That photo couldn’t be added. Check that your phone has free space, or try another one.",
  },
} as const;
