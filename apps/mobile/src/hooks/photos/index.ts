export * from "./useAddPhotos";
export * from "./useInterruptedPick";
export * from "./usePhotoActions";
export * from "./usePhotoColumns";
export * from "./usePhotoQueue";
export * from "./usePhotoUploads";
export * from "./usePinPhotos";
